from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.permissions import IsResident
from countersign.reports.selectors.resident_dashboard import get_resident_dashboard
from countersign.reports.serializers.dashboard import DashboardSerializer


class DashboardView(APIView):
    permission_classes = [IsResident]

    @extend_schema(operation_id="getDashboard", responses=DashboardSerializer)
    def get(self, request: Request) -> Response:
        dashboard = {"resident": get_resident_dashboard(get_user(request))}
        return Response(DashboardSerializer(dashboard).data)
