from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from countersign.administration.base_views import AdminView
from countersign.administration.people import links
from countersign.administration.people.serializers import (
    FacultyLinkSerializer,
    ResidentMoveSerializer,
)
from countersign.core.serializers import validate_input


class LinkGuideView(AdminView):
    @extend_schema(operation_id="linkGuide", request=FacultyLinkSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        links.link_guide(self.admin, **validate_input(FacultyLinkSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


class LinkCoGuideView(AdminView):
    @extend_schema(operation_id="linkCoGuide", request=FacultyLinkSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        links.link_co_guide(self.admin, **validate_input(FacultyLinkSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


class UnlinkCoGuideView(AdminView):
    @extend_schema(
        operation_id="unlinkCoGuide", request=FacultyLinkSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        links.unlink_co_guide(self.admin, **validate_input(FacultyLinkSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


class MoveResidentsView(AdminView):
    @extend_schema(
        operation_id="moveResidents", request=ResidentMoveSerializer, responses={204: None}
    )
    def post(self, request: Request, person_id: UUID) -> Response:
        values = validate_input(ResidentMoveSerializer, request.data)
        links.move_residents(self.admin, person_id, **values)
        return Response(status=HTTPStatus.NO_CONTENT)
