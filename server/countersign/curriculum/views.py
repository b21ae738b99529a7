from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.curriculum.models import Specialty
from countersign.curriculum.serializers import SpecialtySerializer


class OfferedSpecialtyListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="listOfferedSpecialties", responses=SpecialtySerializer(many=True))
    def get(self, request: Request, department_id: UUID) -> Response:
        specialties = Specialty.objects.filter(offerings__department_id=department_id)
        return Response(SpecialtySerializer(specialties.order_by("name"), many=True).data)
