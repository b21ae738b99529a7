from rest_framework import serializers

from countersign.accounts.serializers.profiles import FacultyMemberSerializer
from countersign.core.serializers import Serializer
from countersign.logbook.models import MonthEvent
from countersign.reports.serializers.weeks import CourseWeekSerializer
from countersign.reviews.serializers.months import MonthSerializer


class MonthEventSerializer(serializers.ModelSerializer[MonthEvent]):
    actor_id = serializers.UUIDField()

    class Meta:
        model = MonthEvent
        fields = read_only_fields = ["id", "action", "actor_id", "actor_name", "created_at"]


class MonthDetailSerializer(Serializer):
    verification = MonthSerializer()
    guide = FacultyMemberSerializer(allow_null=True, help_text="The resident's present guide.")
    clinical_count = serializers.IntegerField()
    academic_count = serializers.IntegerField()
    teaching_count = serializers.IntegerField()
    mean_score = serializers.FloatField(allow_null=True)
    missing_weeks = CourseWeekSerializer(many=True)
    history = MonthEventSerializer(many=True)
