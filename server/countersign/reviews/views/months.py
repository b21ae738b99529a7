from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.pagination import ResidentRecordPagination
from countersign.accounts.permissions import IsFaculty, IsResident
from countersign.core.serializers import ResidentQuerySerializer, validate_input
from countersign.core.views import ListView
from countersign.logbook.models import MonthlyVerification
from countersign.reviews.selectors.months import (
    get_annotated_months,
    search_months,
    summarize_months,
)
from countersign.reviews.serializers.months import (
    MonthQuerySerializer,
    MonthSerializer,
    MonthSignOffResultSerializer,
    MonthSignOffSerializer,
    MonthSummarySerializer,
)
from countersign.reviews.services.months import sign_off_months


@extend_schema_view(get=extend_schema(operation_id="listMonths", parameters=[MonthQuerySerializer]))
class MonthListView(ListView[MonthlyVerification]):
    permission_classes = [IsResident | IsFaculty]
    serializer_class = MonthSerializer
    pagination_class = ResidentRecordPagination

    def get_queryset(self) -> QuerySet[MonthlyVerification]:
        query = validate_input(MonthQuerySerializer, self.request.query_params)
        return search_months(get_user(self.request), **query)

    def get_page_queryset(self) -> QuerySet[MonthlyVerification, Any]:
        return get_annotated_months(get_user(self.request)).values_list(named=True)


class MonthSummaryView(APIView):
    permission_classes = [IsResident | IsFaculty]

    @extend_schema(
        operation_id="getMonthSummary",
        parameters=[ResidentQuerySerializer],
        responses=MonthSummarySerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(ResidentQuerySerializer, request.query_params)
        return Response(MonthSummarySerializer(summarize_months(get_user(request), **query)).data)


class MonthSignOffView(APIView):
    permission_classes = [IsFaculty]

    @extend_schema(
        operation_id="signOffMonths",
        request=MonthSignOffSerializer,
        responses=MonthSignOffResultSerializer,
    )
    def post(self, request: Request) -> Response:
        values = validate_input(MonthSignOffSerializer, request.data)
        result = sign_off_months(get_user(request), values["ids"])
        return Response(MonthSignOffResultSerializer(result).data)
