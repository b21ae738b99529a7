from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from countersign.accounts.models import User, UserRole
from countersign.administration.models import AdminLogEntry
from countersign.administration.people.serializers import PeopleCountsSerializer, PersonSerializer
from countersign.colleges.models import Department
from countersign.colleges.serializers import DepartmentSerializer
from countersign.core.serializers import BoundedListField, ModelSerializer, Serializer, TitleField
from countersign.curriculum.serializers import SpecialtySerializer

MAX_INITIAL_SPECIALTIES = 20


class DepartmentFacultySerializer(ModelSerializer[User]):
    resident_count = serializers.IntegerField(help_text="The active residents whom they guide.")

    class Meta:
        model = User
        fields = read_only_fields = ["id", "full_name", "designation", "resident_count"]


class DepartmentDetailSerializer(ModelSerializer[Department]):
    specialties = serializers.SerializerMethodField()
    hod = serializers.SerializerMethodField()
    faculty = DepartmentFacultySerializer(many=True, help_text="Active faculty, with the HOD.")
    resident_count = serializers.IntegerField(help_text="Active residents.")
    person_count = serializers.IntegerField(help_text="Accounts of any role and status.")

    class Meta:
        model = Department
        fields = read_only_fields = [
            "id",
            "name",
            "specialties",
            "hod",
            "faculty",
            "resident_count",
            "person_count",
            "created_at",
            "updated_at",
        ]

    @extend_schema_field(SpecialtySerializer(many=True))
    def get_specialties(self, department: Department) -> Any:
        specialties = [offering.specialty for offering in department.offerings.all()]
        return SpecialtySerializer(specialties, many=True).data

    @extend_schema_field(DepartmentFacultySerializer(allow_null=True))
    def get_hod(self, department: Any) -> Any:
        hod = next((user for user in department.faculty if user.role == UserRole.HOD), None)
        return DepartmentFacultySerializer(hod).data if hod else None


class DepartmentNameSerializer(Serializer):
    name = TitleField()


class NewDepartmentSerializer(DepartmentNameSerializer):
    specialty_ids = BoundedListField(
        child=serializers.UUIDField(), max_length=MAX_INITIAL_SPECIALTIES, required=False
    )


class HodAppointmentSerializer(Serializer):
    faculty_id = serializers.UUIDField()


class PrivacyContactSerializer(Serializer):
    privacy_contact = TitleField()


class AdminLogEntrySerializer(ModelSerializer[AdminLogEntry]):
    class Meta:
        model = AdminLogEntry
        fields = read_only_fields = ["id", "actor_name", "description", "created_at"]


class AdminLogQuerySerializer(Serializer):
    search = TitleField(required=False, allow_blank=True)


class CollegeSetupSerializer(Serializer):
    has_specialty = serializers.BooleanField()
    has_people = serializers.BooleanField()
    has_hod = serializers.BooleanField()
    has_guide_link = serializers.BooleanField()
    has_privacy_contact = serializers.BooleanField()


class CollegeOverviewSerializer(Serializer):
    setup = CollegeSetupSerializer()
    people_counts = PeopleCountsSerializer()
    department_count = serializers.IntegerField()
    waiting_people = PersonSerializer(many=True, help_text="The first few.")
    residents_without_guide = PersonSerializer(many=True, help_text="The first few.")
    departments_without_hod = DepartmentSerializer(many=True)
    recent_actions = AdminLogEntrySerializer(many=True)
