from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.permissions import IsFaculty, IsResident
from countersign.accounts.selectors import cache_decision_rights, get_visible_resident
from countersign.appraisals import selectors, serializers, services
from countersign.appraisals.models import Appraisal
from countersign.appraisals.quarters import Quarter
from countersign.appraisals.serializers import AppraisalSerializer
from countersign.core.idempotency import apply_once
from countersign.core.serializers import ResidentQuerySerializer, validate_input
from countersign.core.views import ListView


@extend_schema_view(
    get=extend_schema(
        operation_id="listAppraisals", parameters=[serializers.AppraisalQuerySerializer]
    )
)
class AppraisalListView(ListView[Appraisal]):
    permission_classes = [IsResident | IsFaculty]
    serializer_class = AppraisalSerializer

    def get_queryset(self) -> QuerySet[Appraisal]:
        query = validate_input(serializers.AppraisalQuerySerializer, self.request.query_params)
        resident_id = query.pop("resident_id", None)
        return selectors.get_visible_appraisals(get_user(self.request), resident_id).filter(**query)

    @extend_schema(
        operation_id="createAppraisal",
        request=serializers.NewAppraisalSerializer,
        responses={201: AppraisalSerializer},
    )
    @apply_once
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.NewAppraisalSerializer, request.data)
        appraisal = services.create_appraisal(get_user(request), **values)
        return Response(AppraisalSerializer(appraisal).data, HTTPStatus.CREATED)


class AppraisalView(APIView):
    permission_classes = [IsResident | IsFaculty]

    @extend_schema(operation_id="getAppraisal", responses=AppraisalSerializer)
    def get(self, request: Request, appraisal_id: UUID) -> Response:
        appraisal = selectors.get_visible_appraisals(get_user(request)).get(id=appraisal_id)
        return Response(AppraisalSerializer(appraisal).data)

    @extend_schema(
        operation_id="updateAppraisal",
        request=serializers.AppraisalContentSerializer,
        responses=AppraisalSerializer,
    )
    @apply_once
    def patch(self, request: Request, appraisal_id: UUID) -> Response:
        values = validate_input(serializers.AppraisalContentSerializer, request.data)
        appraisal = services.update_appraisal(get_user(request), appraisal_id, **values)
        return Response(AppraisalSerializer(appraisal).data)


class QuarterAppraisalsView(APIView):
    permission_classes = [IsFaculty]

    @extend_schema(
        operation_id="getQuarterAppraisals",
        parameters=[serializers.QuarterQuerySerializer],
        responses=serializers.QuarterAppraisalsSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(serializers.QuarterQuerySerializer, request.query_params)
        quarter = Quarter(query["year"], query["quarter"]) if query else None
        appraisals = selectors.get_quarter_appraisals(
            cache_decision_rights(get_user(request)), quarter
        )
        return Response(serializers.QuarterAppraisalsSerializer(appraisals).data)


class ResidentAppraisalsView(APIView):
    permission_classes = [IsResident | IsFaculty]

    @extend_schema(
        operation_id="getResidentAppraisals",
        parameters=[ResidentQuerySerializer],
        responses=serializers.ResidentAppraisalsSerializer,
    )
    def get(self, request: Request) -> Response:
        user = get_user(request)
        query = validate_input(ResidentQuerySerializer, request.query_params)
        resident = get_visible_resident(user, **query)
        body = {"resident": resident, "results": selectors.get_resident_quarters(user, resident)}
        return Response(serializers.ResidentAppraisalsSerializer(body).data)
