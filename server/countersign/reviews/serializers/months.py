from datetime import date
from typing import Any

from rest_framework import serializers

from countersign.core.dates import get_month_start
from countersign.core.serializers import (
    CalendarDateField,
    ModelSerializer,
    ResidentQuerySerializer,
    Serializer,
)
from countersign.logbook.models import MonthlyVerification, MonthStatus
from countersign.reviews.serializers.decisions import SelectionField


class MonthQuerySerializer(ResidentQuerySerializer):
    month = CalendarDateField(required=False, help_text="Any day of the month.")
    status = serializers.ChoiceField(MonthStatus.choices, required=False)
    # Without `allow_null`, a boolean that is absent from a query string is read as false.
    needs_my_sign_off = serializers.BooleanField(required=False, allow_null=True)

    def validate_month(self, day: date) -> date:
        return get_month_start(day)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {name: value for name, value in attrs.items() if value is not None}


class MonthSerializer(ModelSerializer[MonthlyVerification]):
    resident_id = serializers.UUIDField()
    resident_name = serializers.CharField()
    hod_id = serializers.UUIDField(allow_null=True)
    is_overdue = serializers.BooleanField()
    needs_my_sign_off = serializers.BooleanField()
    submitted_count = serializers.IntegerField()
    returned_count = serializers.IntegerField()
    verified_count = serializers.IntegerField()

    class Meta:
        model = MonthlyVerification
        fields = read_only_fields = [
            "id",
            "resident_id",
            "resident_name",
            "month",
            "status",
            "pending_since",
            "is_overdue",
            "done_at",
            "hod_id",
            "hod_name",
            "guide_signed_off_at",
            "guide_name",
            "needs_my_sign_off",
            "submitted_count",
            "returned_count",
            "verified_count",
            "created_at",
            "updated_at",
        ]


class MonthCountsSerializer(Serializer):
    total_count = serializers.IntegerField()
    done_count = serializers.IntegerField()
    overdue_count = serializers.IntegerField()
    unsigned_count = serializers.IntegerField(help_text="Those that need the user's sign-off.")


class CalendarMonthCountsSerializer(MonthCountsSerializer):
    month = serializers.DateField()


class ResidentMonthCountsSerializer(MonthCountsSerializer):
    resident_id = serializers.UUIDField()
    resident_name = serializers.CharField()


class MonthSummarySerializer(Serializer):
    months = CalendarMonthCountsSerializer(many=True)
    residents = ResidentMonthCountsSerializer(many=True)
    next_verification_date = serializers.DateField(
        allow_null=True, help_text="Null after the course, and in a summary of several residents."
    )


class MonthSignOffSerializer(Serializer):
    ids = SelectionField(child=serializers.UUIDField(), plural_noun="months")


class UnreviewedMonthSerializer(Serializer):
    id = serializers.UUIDField()
    month = serializers.DateField()
    resident_name = serializers.CharField(source="resident.user.full_name")


class MonthSignOffResultSerializer(Serializer):
    signed_off_count = serializers.IntegerField()
    unreviewed_months = UnreviewedMonthSerializer(
        many=True, help_text="These have submitted entries, and were left as they are."
    )
