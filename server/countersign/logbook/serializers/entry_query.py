from rest_framework import serializers

from countersign.core.serializers import CalendarDateField, ResidentQuerySerializer, TitleField
from countersign.logbook.models import EntryRole, EntryStatus, EntryType


class EntryQuerySerializer(ResidentQuerySerializer):
    status = serializers.ListField(
        child=serializers.ChoiceField(EntryStatus.choices), required=False
    )
    type = serializers.ListField(child=serializers.ChoiceField(EntryType.choices), required=False)
    role = serializers.ChoiceField(EntryRole.choices, required=False)
    competency_id = serializers.UUIDField(required=False)
    start_date = CalendarDateField(required=False)
    end_date = CalendarDateField(required=False)
    search = TitleField(required=False, allow_blank=True)
    ordering = serializers.ChoiceField(["newest", "oldest"], default="newest")
