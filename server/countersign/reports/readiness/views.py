from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.permissions import IsFaculty, IsResident
from countersign.accounts.selectors import get_visible_resident
from countersign.core.serializers import ResidentQuerySerializer, validate_input
from countersign.reports.readiness.selectors import get_exam_readiness
from countersign.reports.readiness.serializers import ExamReadinessSerializer


class ExamReadinessView(APIView):
    permission_classes = [IsResident | IsFaculty]

    @extend_schema(
        operation_id="getExamReadiness",
        parameters=[ResidentQuerySerializer],
        responses=ExamReadinessSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(ResidentQuerySerializer, request.query_params)
        resident = get_visible_resident(get_user(request), **query)
        return Response(ExamReadinessSerializer(get_exam_readiness([resident])[resident.pk]).data)
