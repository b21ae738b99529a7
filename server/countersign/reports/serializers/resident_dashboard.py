from rest_framework import serializers

from countersign.core.serializers import Serializer
from countersign.logbook.serializers.progress import ProgressSummarySerializer
from countersign.reports.serializers.weeks import CourseWeekSerializer


class EntryStatusCountsSerializer(Serializer):
    draft = serializers.IntegerField()
    submitted = serializers.IntegerField()
    returned = serializers.IntegerField()
    verified = serializers.IntegerField()


class ResidentDashboardSerializer(Serializer):
    status_counts = EntryStatusCountsSerializer()
    day_counts = serializers.DictField(
        child=serializers.IntegerField(),
        help_text="The current week's entries by `activity_date`, drafts included.",
    )
    next_verification_date = serializers.DateField(allow_null=True)
    weeks = CourseWeekSerializer(many=True, help_text="Oldest first.")
    progress = ProgressSummarySerializer()
