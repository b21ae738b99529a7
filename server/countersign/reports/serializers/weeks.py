from rest_framework import serializers

from countersign.core.serializers import Serializer
from countersign.reports.selectors.weeks import WeekStatus


class CourseWeekSerializer(Serializer):
    week_start = serializers.DateField()
    entry_count = serializers.IntegerField(help_text="Entries beyond draft.")
    status = serializers.ChoiceField(WeekStatus.choices)
