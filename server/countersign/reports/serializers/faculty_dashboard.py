from rest_framework import serializers

from countersign.accounts.serializers.profiles import ResidentSummarySerializer
from countersign.appraisals.serializers import QuarterSerializer
from countersign.core.serializers import Serializer
from countersign.reports.serializers.weeks import CourseWeekSerializer


class OverdueMonthSerializer(Serializer):
    id = serializers.UUIDField()
    month = serializers.DateField()


class ResidentStandingSerializer(Serializer):
    resident = ResidentSummarySerializer()
    needs_attention = serializers.BooleanField()
    pending_entry_count = serializers.IntegerField(help_text="Entries in the user's review queue.")
    pending_thesis_count = serializers.IntegerField()
    overdue_months = OverdueMonthSerializer(many=True, help_text="Oldest first.")
    due_quarters = QuarterSerializer(many=True, help_text="Oldest first.")
    missing_week_count = serializers.IntegerField(help_text="In the whole course, leave included.")
    leave_week_count = serializers.IntegerField()
    recent_weeks = CourseWeekSerializer(many=True, help_text="Up to 12, oldest first.")


class FacultyDashboardSerializer(Serializer):
    residents = ResidentStandingSerializer(many=True, help_text="Most urgent first.")


class UnreadyResidentsSerializer(Serializer):
    resident_ids = serializers.ListField(child=serializers.UUIDField())
