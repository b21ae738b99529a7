from typing import Any

from rest_framework import serializers

from countersign.accounts.models import ResidentProfile, User
from countersign.accounts.serializers.fields import BatchYearField, EmailField, MobileField
from countersign.accounts.serializers.profiles import FacultyMemberSerializer
from countersign.administration.people.selectors import PeopleGroup
from countersign.colleges.serializers import DepartmentSerializer
from countersign.core.serializers import (
    BoundedListField,
    CalendarDateField,
    LongTextField,
    ModelSerializer,
    Serializer,
    TimestampField,
    TitleField,
)
from countersign.curriculum.serializers import SpecialtySerializer

MAX_LINKED_RESIDENTS = 500


class PersonCourseSerializer(ModelSerializer[ResidentProfile]):
    specialty = SpecialtySerializer()
    guide = FacultyMemberSerializer(allow_null=True)
    co_guides = FacultyMemberSerializer(source="user.co_guides", many=True, read_only=True)

    class Meta:
        model = ResidentProfile
        fields = read_only_fields = [
            "specialty",
            "batch_year",
            "admission_date",
            "course_end_date",
            "registration_no",
            "guide",
            "co_guides",
        ]


class PersonSerializer(ModelSerializer[User]):
    department = DepartmentSerializer(allow_null=True)
    course = PersonCourseSerializer(source="resident_profile", allow_null=True)
    resident_count = serializers.IntegerField(help_text="The active residents whom they guide.")
    has_password = serializers.BooleanField(source="has_usable_password")

    class Meta:
        model = User
        fields = read_only_fields = [
            "id",
            "full_name",
            "email",
            "mobile",
            "role",
            "status",
            "designation",
            "department",
            "course",
            "resident_count",
            "has_password",
            "decline_reason",
            "approved_at",
            "created_at",
            "updated_at",
        ]


class PeopleSearchSerializer(Serializer):
    search = TitleField(required=False, allow_blank=True)
    department_id = serializers.UUIDField(required=False)


class PeopleQuerySerializer(PeopleSearchSerializer):
    group = serializers.ChoiceField(PeopleGroup.choices, required=False)
    guide_id = serializers.UUIDField(required=False)


class PeopleCountsSerializer(Serializer):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return {name: serializers.IntegerField() for name in ["total", *PeopleGroup.values]}


class PersonCorrectionSerializer(Serializer):
    full_name = TitleField()
    email = EmailField(help_text="Can change only until the person sets a password.")
    mobile = MobileField(allow_blank=True)
    designation = TitleField(allow_blank=True)
    department_id = serializers.UUIDField()
    specialty_id = serializers.UUIDField()
    batch_year = BatchYearField()
    admission_date = CalendarDateField()
    course_end_date = CalendarDateField()
    registration_no = TitleField()


class ApprovalSerializer(Serializer):
    guide_id = serializers.UUIDField(required=False, allow_null=True)
    as_hod = serializers.BooleanField(required=False)
    updated_at = TimestampField(
        required=False, help_text="If the person has another `updated_at`, the answer is 409."
    )


class DeclineSerializer(Serializer):
    reason = LongTextField()


class FacultyLinkSerializer(Serializer):
    resident_ids = BoundedListField(
        child=serializers.UUIDField(),
        min_length=1,
        max_length=MAX_LINKED_RESIDENTS,
        error_messages={"max_length": "Link at most {max_length} residents at once."},
    )
    faculty_id = serializers.UUIDField()


class ResidentMoveSerializer(Serializer):
    successor_id = serializers.UUIDField()


class DisableSerializer(Serializer):
    successor_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="The new guide of the person's residents."
    )


class AdminInvitationSerializer(Serializer):
    full_name = TitleField()
    email = EmailField()
