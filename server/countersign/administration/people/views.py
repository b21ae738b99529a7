from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from countersign.accounts.models import User
from countersign.administration.base_views import AdminView
from countersign.administration.people import access, approval, corrections, selectors
from countersign.administration.people.serializers import (
    AdminInvitationSerializer,
    ApprovalSerializer,
    DeclineSerializer,
    DisableSerializer,
    PeopleCountsSerializer,
    PeopleQuerySerializer,
    PeopleSearchSerializer,
    PersonCorrectionSerializer,
    PersonSerializer,
)
from countersign.core.serializers import validate_input
from countersign.core.views import ListView


@extend_schema_view(
    get=extend_schema(operation_id="listPeople", parameters=[PeopleQuerySerializer])
)
class PersonListView(AdminView, ListView[User]):
    serializer_class = PersonSerializer

    def get_queryset(self) -> QuerySet[User]:
        query = validate_input(PeopleQuerySerializer, self.request.query_params)
        return selectors.list_people(self.college_id, **query)

    def get_page_queryset(self) -> QuerySet[User]:
        return selectors.DETAILED_PEOPLE.all()


class PeopleCountsView(AdminView):
    @extend_schema(
        operation_id="countPeople",
        parameters=[PeopleSearchSerializer],
        responses=PeopleCountsSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(PeopleSearchSerializer, request.query_params)
        counts = selectors.count_groups(selectors.filter_people(self.college_id, **query))
        return Response(PeopleCountsSerializer(counts).data)


class BasePersonView(AdminView):
    def build_response(self, person_id: UUID, status: HTTPStatus = HTTPStatus.OK) -> Response:
        person = selectors.get_person(self.college_id, person_id)
        return Response(PersonSerializer(person).data, status)


class PersonView(BasePersonView):
    @extend_schema(operation_id="getPerson", responses=PersonSerializer)
    def get(self, request: Request, person_id: UUID) -> Response:
        return self.build_response(person_id)

    @extend_schema(
        operation_id="correctPerson", request=PersonCorrectionSerializer, responses=PersonSerializer
    )
    def patch(self, request: Request, person_id: UUID) -> Response:
        values = validate_input(PersonCorrectionSerializer, request.data, partial=True)
        corrections.correct_person(self.admin, person_id, values)
        return self.build_response(person_id)


class ApprovePersonView(BasePersonView):
    @extend_schema(
        operation_id="approvePerson", request=ApprovalSerializer, responses=PersonSerializer
    )
    def post(self, request: Request, person_id: UUID) -> Response:
        values = validate_input(ApprovalSerializer, request.data)
        approval.approve_person(self.admin, person_id, **values)
        return self.build_response(person_id)


class DeclinePersonView(BasePersonView):
    @extend_schema(
        operation_id="declinePerson", request=DeclineSerializer, responses=PersonSerializer
    )
    def post(self, request: Request, person_id: UUID) -> Response:
        values = validate_input(DeclineSerializer, request.data)
        approval.decline_person(self.admin, person_id, **values)
        return self.build_response(person_id)


class DisablePersonView(BasePersonView):
    @extend_schema(
        operation_id="disablePerson", request=DisableSerializer, responses=PersonSerializer
    )
    def post(self, request: Request, person_id: UUID) -> Response:
        values = validate_input(DisableSerializer, request.data)
        access.disable_person(self.admin, person_id, **values)
        return self.build_response(person_id)


class EnablePersonView(BasePersonView):
    @extend_schema(operation_id="enablePerson", request=None, responses=PersonSerializer)
    def post(self, request: Request, person_id: UUID) -> Response:
        access.enable_person(self.admin, person_id)
        return self.build_response(person_id)


class ResendInvitationView(BasePersonView):
    @extend_schema(operation_id="resendInvitation", request=None, responses=PersonSerializer)
    def post(self, request: Request, person_id: UUID) -> Response:
        access.resend_invitation(self.admin, person_id)
        return self.build_response(person_id)


class InviteAdminView(BasePersonView):
    @extend_schema(
        operation_id="inviteAdmin",
        request=AdminInvitationSerializer,
        responses={201: PersonSerializer},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(AdminInvitationSerializer, request.data)
        return self.build_response(access.invite_admin(self.admin, **values).id, HTTPStatus.CREATED)
