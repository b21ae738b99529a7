from rest_framework import serializers

from countersign.core.serializers import CalendarDateField, ResidentQuerySerializer, Serializer
from countersign.logbook.models import EntryType
from countersign.logbook.serializers.entries import EntrySerializer


class QueueQuerySerializer(ResidentQuerySerializer):
    type = serializers.ChoiceField(EntryType.choices, required=False)
    month = CalendarDateField(required=False, help_text="Any day of the month.")


class ReviewItemSerializer(Serializer):
    entry = EntrySerializer()
    course_year = serializers.IntegerField()
    can_decide = serializers.BooleanField(help_text="False for a co-guide.")
    achieved_count = serializers.IntegerField(
        help_text="The resident's verified entries with this entry's competency and role."
    )
    required_count = serializers.IntegerField()
    return_comment = serializers.CharField(help_text="Why the entry was last returned, if it was.")


class QueueResidentSerializer(Serializer):
    resident_id = serializers.UUIDField()
    resident_name = serializers.CharField()
    entry_count = serializers.IntegerField()


class QueueTypeSerializer(Serializer):
    type = serializers.ChoiceField(EntryType.choices)
    entry_count = serializers.IntegerField()


class QueueMonthSerializer(Serializer):
    month = serializers.DateField()
    entry_count = serializers.IntegerField()


class QueueSummarySerializer(Serializer):
    entry_count = serializers.IntegerField(help_text="The entries that match the filters.")
    decision_count = serializers.IntegerField(help_text="Those of them that the user can verify.")
    residents = QueueResidentSerializer(many=True)
    types = QueueTypeSerializer(many=True)
    months = QueueMonthSerializer(many=True)
