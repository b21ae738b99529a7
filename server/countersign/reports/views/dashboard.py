from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.models import UserRole
from countersign.accounts.permissions import IsFaculty, IsHod, IsResident
from countersign.accounts.selectors import cache_decision_rights
from countersign.reports.selectors.faculty_dashboard import (
    find_unready_resident_ids,
    get_faculty_dashboard,
)
from countersign.reports.selectors.resident_dashboard import get_resident_dashboard
from countersign.reports.serializers.dashboard import DashboardSerializer
from countersign.reports.serializers.faculty_dashboard import UnreadyResidentsSerializer


class DashboardView(APIView):
    permission_classes = [IsResident | IsFaculty]

    @extend_schema(operation_id="getDashboard", responses=DashboardSerializer)
    def get(self, request: Request) -> Response:
        user = get_user(request)
        is_resident = user.role == UserRole.RESIDENT
        dashboard = {
            "resident": get_resident_dashboard(user) if is_resident else None,
            "faculty": None if is_resident else get_faculty_dashboard(cache_decision_rights(user)),
        }
        return Response(DashboardSerializer(dashboard).data)


class UnreadyResidentsView(APIView):
    """Final-year residents who are not ready. It counts competencies, so the dashboard omits it."""

    permission_classes = [IsHod]

    @extend_schema(operation_id="getUnreadyResidents", responses=UnreadyResidentsSerializer)
    def get(self, request: Request) -> Response:
        resident_ids = find_unready_resident_ids(get_user(request))
        return Response(UnreadyResidentsSerializer({"resident_ids": resident_ids}).data)
