from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.permissions import IsFaculty
from countersign.accounts.selectors import cache_decision_rights
from countersign.appraisals.quarters import Quarter
from countersign.reports.selectors.quarter_detail import get_quarter_detail
from countersign.reports.selectors.resident_overview import get_resident_overview
from countersign.reports.serializers.residents import (
    QuarterDetailSerializer,
    ResidentOverviewSerializer,
)


class ResidentOverviewView(APIView):
    permission_classes = [IsFaculty]

    @extend_schema(operation_id="getResidentOverview", responses=ResidentOverviewSerializer)
    def get(self, request: Request, resident_id: UUID) -> Response:
        overview = get_resident_overview(cache_decision_rights(get_user(request)), resident_id)
        return Response(ResidentOverviewSerializer(overview).data)


class QuarterDetailView(APIView):
    permission_classes = [IsFaculty]

    @extend_schema(operation_id="getQuarterDetail", responses=QuarterDetailSerializer)
    def get(self, request: Request, resident_id: UUID, year: int, quarter: int) -> Response:
        faculty = cache_decision_rights(get_user(request))
        detail = get_quarter_detail(faculty, resident_id, Quarter(year, quarter))
        return Response(QuarterDetailSerializer(detail).data)
