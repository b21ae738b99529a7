"""DRP postings and rotations have the same five routes, so they share two base views."""

from http import HTTPStatus
from typing import Any, Generic
from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.permissions import IsFaculty, IsResident
from countersign.core.idempotency import RecordMutationSerializer, apply_once
from countersign.core.serializers import ResidentQuerySerializer, Serializer, validate_input
from countersign.postings import serializers, services
from countersign.postings.models import DrpPosting, PeriodType, Rotation
from countersign.postings.selectors import get_periods


class BasePeriodView(APIView, Generic[PeriodType]):
    permission_classes = [IsResident | IsFaculty]
    model: type[PeriodType]
    input_serializer: type[Serializer]
    serializer_class: type[BaseSerializer[Any]]


class PeriodListView(BasePeriodView[PeriodType]):
    @extend_schema(parameters=[ResidentQuerySerializer])
    def get(self, request: Request) -> Response:
        query = validate_input(ResidentQuerySerializer, request.query_params)
        periods = get_periods(self.model, get_user(request), **query)
        return Response(self.serializer_class(periods, many=True).data)

    @apply_once
    def post(self, request: Request) -> Response:
        values = validate_input(self.input_serializer, request.data)
        period = services.create_period(self.model, get_user(request), **values)
        return Response(self.serializer_class(period).data, HTTPStatus.CREATED)


class PeriodView(BasePeriodView[PeriodType]):
    def get(self, request: Request, period_id: UUID) -> Response:
        period = get_periods(self.model, get_user(request)).get(id=period_id)
        return Response(self.serializer_class(period).data)

    @apply_once
    def patch(self, request: Request, period_id: UUID) -> Response:
        values = validate_input(self.input_serializer, request.data, partial=True)
        period = services.update_period(self.model, get_user(request), period_id, **values)
        return Response(self.serializer_class(period).data)

    @extend_schema(parameters=[RecordMutationSerializer], responses={204: None})
    @apply_once
    def delete(self, request: Request, period_id: UUID) -> Response:
        values = validate_input(RecordMutationSerializer, request.query_params)
        services.delete_period(self.model, get_user(request), period_id, **values)
        return Response(status=HTTPStatus.NO_CONTENT)


@extend_schema_view(
    get=extend_schema("listDrpPostings", responses=serializers.DrpPostingSerializer(many=True)),
    post=extend_schema(
        "createDrpPosting",
        request=serializers.NewDrpPostingSerializer,
        responses={201: serializers.DrpPostingSerializer},
    ),
)
class DrpPostingListView(PeriodListView[DrpPosting]):
    """A resident's DRP postings, latest first."""

    model = DrpPosting
    input_serializer = serializers.NewDrpPostingSerializer
    serializer_class = serializers.DrpPostingSerializer


@extend_schema_view(
    get=extend_schema("getDrpPosting"),
    patch=extend_schema("updateDrpPosting", request=serializers.DrpPostingUpdateSerializer),
    delete=extend_schema("deleteDrpPosting"),
)
class DrpPostingView(PeriodView[DrpPosting]):
    """One DRP posting."""

    model = DrpPosting
    input_serializer = serializers.DrpPostingUpdateSerializer
    serializer_class = serializers.DrpPostingSerializer


@extend_schema_view(
    get=extend_schema("listRotations", responses=serializers.RotationSerializer(many=True)),
    post=extend_schema(
        "createRotation",
        request=serializers.NewRotationSerializer,
        responses={201: serializers.RotationSerializer},
    ),
)
class RotationListView(PeriodListView[Rotation]):
    """A resident's rotations and leave, latest first."""

    model = Rotation
    input_serializer = serializers.NewRotationSerializer
    serializer_class = serializers.RotationSerializer


@extend_schema_view(
    get=extend_schema("getRotation"),
    patch=extend_schema("updateRotation", request=serializers.RotationUpdateSerializer),
    delete=extend_schema("deleteRotation"),
)
class RotationView(PeriodView[Rotation]):
    """One rotation or period of leave."""

    model = Rotation
    input_serializer = serializers.RotationUpdateSerializer
    serializer_class = serializers.RotationSerializer
