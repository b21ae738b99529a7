from django.http import FileResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from countersign.administration.base_views import AdminView
from countersign.administration.imports.serializers import (
    FileImportSerializer,
    ImportReportSerializer,
)
from countersign.administration.locks import lock_college
from countersign.administration.roster.columns import ROSTER_COLUMNS
from countersign.administration.roster.file_import import plan_roster_import
from countersign.administration.roster.template import (
    COURSES_SHEET,
    HELP_SHEET,
    build_roster_template,
)
from countersign.colleges.models import College
from countersign.core.serializers import validate_input
from countersign.core.spreadsheets.http import (
    XLSX_RESPONSES,
    SpreadsheetUploadParser,
    build_xlsx_response,
)
from countersign.core.spreadsheets.reader import read_table


class RosterTemplateView(AdminView):
    @extend_schema(operation_id="getRosterTemplate", responses=XLSX_RESPONSES)
    def get(self, request: Request) -> FileResponse:
        return build_xlsx_response(build_roster_template(), "Countersign roster.xlsx")


class RosterImportView(AdminView):
    parser_classes = [SpreadsheetUploadParser]

    @extend_schema(
        operation_id="importRoster", request=FileImportSerializer, responses=ImportReportSerializer
    )
    def post(self, request: Request) -> Response:
        values = validate_input(FileImportSerializer, request.data)
        table = read_table(
            values["file"], ROSTER_COLUMNS, help_sheet_names=(HELP_SHEET, COURSES_SHEET)
        )
        college = College.objects.get(id=lock_college(self.admin))
        plan = plan_roster_import(college, table)
        if values["is_confirmed"]:
            plan.save(self.admin)
        return Response(ImportReportSerializer(plan.report).data)
