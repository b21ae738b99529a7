from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from countersign.administration.base_views import AdminView
from countersign.administration.college import services
from countersign.administration.college.selectors import get_departments
from countersign.administration.college.serializers import (
    DepartmentDetailSerializer,
    DepartmentNameSerializer,
    HodAppointmentSerializer,
    NewDepartmentSerializer,
)
from countersign.core.serializers import validate_input


class BaseDepartmentView(AdminView):
    def build_response(self, department_id: UUID, status: HTTPStatus = HTTPStatus.OK) -> Response:
        department = get_departments(self.college_id).get(id=department_id)
        return Response(DepartmentDetailSerializer(department).data, status)


class DepartmentListView(BaseDepartmentView):
    @extend_schema(
        operation_id="listDepartmentDetails", responses=DepartmentDetailSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        departments = get_departments(self.college_id)
        return Response(DepartmentDetailSerializer(departments, many=True).data)

    @extend_schema(
        operation_id="createDepartment",
        request=NewDepartmentSerializer,
        responses={201: DepartmentDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(NewDepartmentSerializer, request.data)
        department = services.create_department(self.admin, **values)
        return self.build_response(department.id, HTTPStatus.CREATED)


class DepartmentView(BaseDepartmentView):
    @extend_schema(operation_id="getDepartment", responses=DepartmentDetailSerializer)
    def get(self, request: Request, department_id: UUID) -> Response:
        return self.build_response(department_id)

    @extend_schema(
        operation_id="renameDepartment",
        request=DepartmentNameSerializer,
        responses=DepartmentDetailSerializer,
    )
    def put(self, request: Request, department_id: UUID) -> Response:
        values = validate_input(DepartmentNameSerializer, request.data)
        services.rename_department(self.admin, department_id, **values)
        return self.build_response(department_id)

    @extend_schema(operation_id="deleteDepartment", responses={204: None})
    def delete(self, request: Request, department_id: UUID) -> Response:
        services.delete_department(self.admin, department_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class HodView(BaseDepartmentView):
    @extend_schema(
        operation_id="appointHod",
        request=HodAppointmentSerializer,
        responses=DepartmentDetailSerializer,
    )
    def put(self, request: Request, department_id: UUID) -> Response:
        values = validate_input(HodAppointmentSerializer, request.data)
        services.appoint_hod(self.admin, department_id, **values)
        return self.build_response(department_id)


class OfferingView(BaseDepartmentView):
    @extend_schema(
        operation_id="offerSpecialty", request=None, responses=DepartmentDetailSerializer
    )
    def put(self, request: Request, department_id: UUID, specialty_id: UUID) -> Response:
        services.offer_specialty(self.admin, department_id, specialty_id)
        return self.build_response(department_id)

    @extend_schema(operation_id="withdrawSpecialty", responses={204: None})
    def delete(self, request: Request, department_id: UUID, specialty_id: UUID) -> Response:
        services.withdraw_specialty(self.admin, department_id, specialty_id)
        return Response(status=HTTPStatus.NO_CONTENT)
