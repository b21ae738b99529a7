from rest_framework import serializers

from countersign.accounts.serializers.profiles import FacultyMemberSerializer
from countersign.core.serializers import ModelSerializer
from countersign.logbook.models import MonthEvent
from countersign.reports.serializers.entry_figures import EntryFiguresSerializer
from countersign.reports.serializers.weeks import CourseWeekSerializer
from countersign.reviews.serializers.months import MonthSerializer


class MonthEventSerializer(ModelSerializer[MonthEvent]):
    actor_id = serializers.UUIDField()

    class Meta:
        model = MonthEvent
        fields = read_only_fields = ["id", "action", "actor_id", "actor_name", "created_at"]


class MonthDetailSerializer(EntryFiguresSerializer):
    verification = MonthSerializer()
    guide = FacultyMemberSerializer(allow_null=True, help_text="The resident's present guide.")
    missing_weeks = CourseWeekSerializer(many=True)
    history = MonthEventSerializer(many=True)
