from rest_framework import serializers

from countersign.curriculum.models import Specialty


class SpecialtySerializer(serializers.ModelSerializer[Specialty]):
    class Meta:
        model = Specialty
        fields = read_only_fields = ["id", "name", "degree", "display_name", "course_years"]
