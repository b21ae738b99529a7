from rest_framework import serializers

from countersign.colleges.models import College, Department


class CollegeSerializer(serializers.ModelSerializer[College]):
    class Meta:
        model = College
        fields = read_only_fields = ["id", "name", "state", "privacy_contact"]


class DepartmentSerializer(serializers.ModelSerializer[Department]):
    class Meta:
        model = Department
        fields = read_only_fields = ["id", "name"]
