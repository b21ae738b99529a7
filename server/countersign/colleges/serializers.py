from countersign.colleges.models import College, Department
from countersign.core.serializers import ModelSerializer


class CollegeSerializer(ModelSerializer[College]):
    class Meta:
        model = College
        fields = read_only_fields = ["id", "name", "state", "privacy_contact"]


class DepartmentSerializer(ModelSerializer[Department]):
    class Meta:
        model = Department
        fields = read_only_fields = ["id", "name"]
