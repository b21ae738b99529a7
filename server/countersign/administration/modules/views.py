from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.http import FileResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from countersign.administration.base_views import AdminView
from countersign.administration.imports.serializers import ImportReportSerializer, ImportSerializer
from countersign.administration.locks import lock_college
from countersign.administration.modules import items, selectors, serializers
from countersign.administration.modules.columns import MODULE_COLUMNS
from countersign.administration.modules.dataset_import import plan_dataset_import
from countersign.administration.modules.export import export_module
from countersign.administration.modules.file_import import plan_file_import
from countersign.core.serializers import validate_input
from countersign.core.spreadsheets.http import (
    XLSX_RESPONSES,
    SpreadsheetUploadParser,
    build_xlsx_response,
)
from countersign.core.spreadsheets.reader import read_table


def build_item_context(module: selectors.Module) -> dict[str, Any]:
    return {"linked_item_ids": selectors.get_linked_item_ids(module)}


class ModuleListView(AdminView):
    @extend_schema(
        operation_id="listModules", responses=serializers.ModuleSummarySerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        summaries = selectors.get_module_summaries(self.college_id)
        return Response(serializers.ModuleSummarySerializer(summaries, many=True).data)


class ModuleView(AdminView):
    @extend_schema(operation_id="getModule", responses=serializers.ModuleSerializer)
    def get(self, request: Request, specialty_id: UUID) -> Response:
        module = selectors.get_module(self.college_id, specialty_id)
        context = build_item_context(module)
        return Response(serializers.ModuleSerializer(module, context=context).data)


class ModuleItemListView(AdminView):
    @extend_schema(
        operation_id="createModuleItem",
        request=serializers.NewModuleItemSerializer,
        responses={201: serializers.ModuleItemSerializer},
    )
    def post(self, request: Request, specialty_id: UUID) -> Response:
        module = selectors.get_module(self.college_id, specialty_id)
        values = validate_input(serializers.NewModuleItemSerializer, request.data)
        item = items.create_item(self.admin, module, **values)
        serializer = serializers.ModuleItemSerializer(item, context=build_item_context(module))
        return Response(serializer.data, HTTPStatus.CREATED)


class ModuleItemView(AdminView):
    @extend_schema(
        operation_id="updateModuleItem",
        request=serializers.ModuleItemUpdateSerializer,
        responses=serializers.ModuleItemSerializer,
    )
    def patch(self, request: Request, specialty_id: UUID, item_id: UUID) -> Response:
        module = selectors.get_module(self.college_id, specialty_id)
        values = validate_input(serializers.ModuleItemUpdateSerializer, request.data, partial=True)
        item = items.update_item(self.admin, module, item_id, **values)
        serializer = serializers.ModuleItemSerializer(item, context=build_item_context(module))
        return Response(serializer.data)

    @extend_schema(operation_id="deleteModuleItem", responses={204: None})
    def delete(self, request: Request, specialty_id: UUID, item_id: UUID) -> Response:
        items.delete_item(self.admin, selectors.get_module(self.college_id, specialty_id), item_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class ModuleExportView(AdminView):
    @extend_schema(operation_id="exportModule", responses=XLSX_RESPONSES)
    def get(self, request: Request, specialty_id: UUID) -> FileResponse:
        module = selectors.get_module(self.college_id, specialty_id)
        file_name = f"{module.specialty.display_name.replace('/', '-')} module.xlsx"
        return build_xlsx_response(export_module(module), file_name)


class ModuleDatasetImportView(AdminView):
    @extend_schema(
        operation_id="importModuleDataset",
        request=ImportSerializer,
        responses=ImportReportSerializer,
    )
    def post(self, request: Request, specialty_id: UUID) -> Response:
        module = selectors.get_module(self.college_id, specialty_id)
        values = validate_input(ImportSerializer, request.data)
        lock_college(self.admin)
        plan = plan_dataset_import(module)
        if values["is_confirmed"]:
            plan.save(self.admin)
        return Response(ImportReportSerializer(plan.report).data)


class ModuleFileImportView(AdminView):
    parser_classes = [SpreadsheetUploadParser]

    @extend_schema(
        operation_id="importModuleFile",
        request=serializers.ModuleFileImportSerializer,
        responses=ImportReportSerializer,
    )
    def post(self, request: Request, specialty_id: UUID) -> Response:
        module = selectors.get_module(self.college_id, specialty_id)
        values = validate_input(serializers.ModuleFileImportSerializer, request.data)
        table = read_table(values["file"], MODULE_COLUMNS)
        lock_college(self.admin)
        plan = plan_file_import(module, table, replaces_edits=values["replaces_edits"])
        if values["is_confirmed"]:
            plan.save(self.admin)
        return Response(ImportReportSerializer(plan.report).data)
