from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.colleges.models import College, Department
from countersign.colleges.serializers import CollegeSerializer, DepartmentSerializer


class CollegeListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="listColleges", responses=CollegeSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(CollegeSerializer(College.objects.order_by("name"), many=True).data)


class DepartmentListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="listDepartments", responses=DepartmentSerializer(many=True))
    def get(self, request: Request, college_id: UUID) -> Response:
        departments = Department.objects.filter(college_id=college_id).order_by("name")
        return Response(DepartmentSerializer(departments, many=True).data)
