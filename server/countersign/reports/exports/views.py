from http import HTTPStatus
from io import BytesIO
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.permissions import IsFaculty, IsHod, IsResident
from countersign.accounts.selectors import get_visible_resident, get_visible_resident_ids
from countersign.core.serializers import ResidentQuerySerializer, validate_input
from countersign.core.spreadsheets.http import XLSX_RESPONSES, build_xlsx_response
from countersign.core.uploads.responses import DownloadResponse
from countersign.reports.exports import serializers, services
from countersign.reports.exports.compliance_report import write_compliance_report
from countersign.reports.exports.records_workbook import write_records_workbook
from countersign.reports.exports.selection import Selection, build_preview
from countersign.reports.models import LogbookExport

PDF_CONTENT_TYPE = "application/pdf"


class GeneratedFileView(APIView):
    """A view whose response takes seconds of CPU time, and so has a tighter rate limit."""

    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "export"


class ExportView(GeneratedFileView):
    permission_classes = [IsResident | IsFaculty]

    @extend_schema(
        operation_id="exportLogbook",
        tags=["exports"],
        request=serializers.ExportOptionsSerializer,
        responses={(200, PDF_CONTENT_TYPE): OpenApiTypes.BINARY},
    )
    def post(self, request: Request) -> DownloadResponse:
        user = get_user(request)
        options = validate_input(serializers.ExportOptionsSerializer, request.data)
        resident = get_visible_resident(user, options.pop("resident_id", None))
        sections = options.pop("sections")
        content = services.export_logbook(
            user, Selection(resident, **options), sections, request.build_absolute_uri("/")
        )
        return DownloadResponse(BytesIO(content), name="Logbook.pdf", content_type=PDF_CONTENT_TYPE)


class ExportPreviewView(APIView):
    permission_classes = [IsResident | IsFaculty]

    @extend_schema(
        operation_id="getExportPreview",
        parameters=[serializers.ExportRangeSerializer],
        responses=serializers.ExportPreviewSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(serializers.ExportRangeSerializer, request.query_params)
        resident = get_visible_resident(get_user(request), query.pop("resident_id", None))
        preview = build_preview(Selection(resident, **query))
        return Response(serializers.ExportPreviewSerializer(preview).data)


@extend_schema_view(
    get=extend_schema(operation_id="listExports", parameters=[ResidentQuerySerializer])
)
class ExportListView(ListAPIView[LogbookExport]):
    permission_classes = [IsResident | IsFaculty]
    serializer_class = serializers.LogbookExportSerializer

    def get_queryset(self) -> QuerySet[LogbookExport]:
        query = validate_input(ResidentQuerySerializer, self.request.query_params)
        resident_ids = get_visible_resident_ids(get_user(self.request), **query)
        exports = LogbookExport.objects.filter(resident_id__any=resident_ids)
        return exports.defer("entry_ids").order_by("-created_at", "-id")


class RevokeExportView(APIView):
    permission_classes = [IsResident]

    @extend_schema(operation_id="revokeExport", request=None, responses={204: None})
    def post(self, request: Request, export_id: UUID) -> Response:
        services.revoke_export(get_user(request), export_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class RecordsWorkbookView(GeneratedFileView):
    permission_classes = [IsResident]

    @extend_schema(operation_id="exportRecords", responses=XLSX_RESPONSES)
    def get(self, request: Request) -> DownloadResponse:
        resident = get_visible_resident(get_user(request))
        return build_xlsx_response(write_records_workbook(resident), "Logbook records.xlsx")


class ComplianceReportView(GeneratedFileView):
    permission_classes = [IsHod]

    @extend_schema(operation_id="exportComplianceReport", responses=XLSX_RESPONSES)
    def get(self, request: Request) -> DownloadResponse:
        content = write_compliance_report(get_user(request))
        return build_xlsx_response(content, "Compliance report.xlsx")
