from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.permissions import IsFaculty, IsResident
from countersign.reports.selectors.month_detail import get_month_detail
from countersign.reports.serializers.month_detail import MonthDetailSerializer


class MonthDetailView(APIView):
    permission_classes = [IsResident | IsFaculty]

    @extend_schema(operation_id="getMonthDetail", responses=MonthDetailSerializer)
    def get(self, request: Request, month_id: UUID) -> Response:
        return Response(MonthDetailSerializer(get_month_detail(get_user(request), month_id)).data)
