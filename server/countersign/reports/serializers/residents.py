from rest_framework import serializers

from countersign.accounts.serializers.profiles import ResidentProfileSerializer
from countersign.appraisals.serializers import AppraisalSerializer, ResidentQuarterSerializer
from countersign.reports.serializers.entry_figures import EntryFiguresSerializer
from countersign.reports.serializers.faculty_dashboard import ResidentStandingSerializer
from countersign.reports.serializers.weeks import CourseWeekSerializer


class MonthActivitySerializer(EntryFiguresSerializer):
    month = serializers.DateField()


class ResidentOverviewSerializer(EntryFiguresSerializer):
    standing = ResidentStandingSerializer()
    profile = ResidentProfileSerializer(source="standing.resident")
    weeks = CourseWeekSerializer(source="standing.weeks", many=True, help_text="Oldest first.")
    activity = MonthActivitySerializer(many=True, help_text="Oldest first.")
    verified_month_count = serializers.IntegerField()
    submitted_appraisal_count = serializers.IntegerField()
    thesis_item_count = serializers.IntegerField()
    drp_day_count = serializers.IntegerField(help_text="Days of DRP served so far.")


class QuarterDetailSerializer(EntryFiguresSerializer):
    resident_quarter = ResidentQuarterSerializer()
    previous_appraisal = AppraisalSerializer(
        allow_null=True, help_text="The latest submitted appraisal of an earlier quarter."
    )
    missing_weeks = CourseWeekSerializer(many=True, help_text="Most recent first.")
