from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from countersign.administration.base_views import AdminView
from countersign.administration.college import selectors, services
from countersign.administration.college.serializers import (
    AdminLogEntrySerializer,
    AdminLogQuerySerializer,
    CollegeOverviewSerializer,
    PrivacyContactSerializer,
)
from countersign.administration.models import AdminLogEntry
from countersign.colleges.serializers import CollegeSerializer
from countersign.core.serializers import validate_input
from countersign.core.views import ListView
from countersign.curriculum.models import Specialty
from countersign.curriculum.serializers import SpecialtySerializer


class CollegeOverviewView(AdminView):
    @extend_schema(operation_id="getCollegeOverview", responses=CollegeOverviewSerializer)
    def get(self, request: Request) -> Response:
        return Response(CollegeOverviewSerializer(selectors.build_overview(self.college_id)).data)


class PrivacyContactView(AdminView):
    @extend_schema(
        operation_id="setPrivacyContact",
        request=PrivacyContactSerializer,
        responses=CollegeSerializer,
    )
    def put(self, request: Request) -> Response:
        values = validate_input(PrivacyContactSerializer, request.data)
        return Response(CollegeSerializer(services.set_privacy_contact(self.admin, **values)).data)


class SpecialtyListView(AdminView):
    @extend_schema(operation_id="listSpecialties", responses=SpecialtySerializer(many=True))
    def get(self, request: Request) -> Response:
        specialties = Specialty.objects.order_by("name", "degree", "course_years")
        return Response(SpecialtySerializer(specialties, many=True).data)


@extend_schema_view(
    get=extend_schema(operation_id="listAdminLog", parameters=[AdminLogQuerySerializer])
)
class AdminLogView(AdminView, ListView[AdminLogEntry]):
    serializer_class = AdminLogEntrySerializer

    def get_queryset(self) -> QuerySet[AdminLogEntry]:
        query = validate_input(AdminLogQuerySerializer, self.request.query_params)
        return selectors.search_admin_log(self.college_id, **query)
