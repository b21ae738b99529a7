from countersign.core.serializers import ModelSerializer
from countersign.curriculum.models import Specialty


class SpecialtySerializer(ModelSerializer[Specialty]):
    class Meta:
        model = Specialty
        fields = read_only_fields = ["id", "name", "degree", "display_name", "course_years"]
