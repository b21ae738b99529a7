from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.permissions import IsFaculty, IsResident
from countersign.core.serializers import ResidentQuerySerializer, validate_input
from countersign.logbook.selectors.competencies import get_module_progress
from countersign.logbook.serializers.progress import ModuleProgressSerializer


class CompetencyListView(APIView):
    permission_classes = [IsResident | IsFaculty]

    @extend_schema(
        operation_id="listCompetencies",
        parameters=[ResidentQuerySerializer],
        responses=ModuleProgressSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(ResidentQuerySerializer, request.query_params)
        progress = get_module_progress(get_user(request), **query)
        return Response(ModuleProgressSerializer(progress).data)
