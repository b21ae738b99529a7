from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from countersign.accounts import course, selectors
from countersign.accounts.models import AccountStatus, ResidentProfile, User
from countersign.accounts.serializers.fields import BatchYearField, MobileField
from countersign.colleges.serializers import CollegeSerializer, DepartmentSerializer
from countersign.core.serializers import CalendarDateField, ModelSerializer, Serializer, TitleField
from countersign.curriculum.serializers import SpecialtySerializer


class FacultyMemberSerializer(ModelSerializer[User]):
    class Meta:
        model = User
        fields = read_only_fields = ["id", "full_name", "designation"]


class ResidentSummarySerializer(Serializer):
    """A resident in a list. It takes no query if `user` and `specialty` are selected."""

    id = serializers.UUIDField(source="pk")
    full_name = serializers.CharField(source="user.full_name")
    status = serializers.ChoiceField(AccountStatus.choices, source="user.status")
    course_year = serializers.SerializerMethodField()
    is_enrolled = serializers.SerializerMethodField()

    def get_course_year(self, resident: ResidentProfile) -> int:
        return course.get_course_year(resident)

    def get_is_enrolled(self, resident: ResidentProfile) -> bool:
        return course.is_enrolled(resident)


class ResidentProfileSerializer(ModelSerializer[ResidentProfile]):
    """One resident's course. It queries the HOD and co-guides, so it does not suit a list."""

    specialty = SpecialtySerializer()
    course_year = serializers.SerializerMethodField()
    can_submit = serializers.SerializerMethodField()
    guide = FacultyMemberSerializer(allow_null=True)
    co_guides = serializers.SerializerMethodField()
    hod = serializers.SerializerMethodField()

    class Meta:
        model = ResidentProfile
        fields = read_only_fields = [
            "specialty",
            "batch_year",
            "admission_date",
            "course_end_date",
            "course_year",
            "registration_no",
            "can_submit",
            "guide",
            "co_guides",
            "hod",
        ]

    def get_course_year(self, resident: ResidentProfile) -> int:
        return course.get_course_year(resident)

    def get_can_submit(self, resident: ResidentProfile) -> bool:
        return selectors.can_submit(resident)

    @extend_schema_field(FacultyMemberSerializer(many=True))
    def get_co_guides(self, resident: ResidentProfile) -> Any:
        return FacultyMemberSerializer(selectors.list_co_guides(resident), many=True).data

    @extend_schema_field(FacultyMemberSerializer(allow_null=True))
    def get_hod(self, resident: ResidentProfile) -> Any:
        hod = selectors.find_hod(resident.user.department_id)
        return FacultyMemberSerializer(hod).data if hod else None


class AccountSerializer(ModelSerializer[User]):
    college = CollegeSerializer(allow_null=True)
    department = DepartmentSerializer(allow_null=True)
    resident_profile = ResidentProfileSerializer(allow_null=True)

    class Meta:
        model = User
        fields = read_only_fields = [
            "id",
            "email",
            "mobile",
            "role",
            "status",
            "full_name",
            "designation",
            "college",
            "department",
            "resident_profile",
            "approved_at",
            "decline_reason",
            "created_at",
            "updated_at",
        ]


class ProfileSerializer(Serializer):
    """The required fields depend on the user's role, and on whether the account is approved."""

    full_name = TitleField()
    mobile = MobileField(required=False)
    designation = TitleField(required=False)
    college_id = serializers.UUIDField(required=False)
    department_id = serializers.UUIDField(required=False)
    specialty_id = serializers.UUIDField(required=False)
    batch_year = BatchYearField(required=False)
    admission_date = CalendarDateField(required=False)
    registration_no = TitleField(required=False)
