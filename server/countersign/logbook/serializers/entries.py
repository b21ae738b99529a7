from rest_framework import serializers

from countersign.core.idempotency import MutationSerializer, RecordMutationSerializer
from countersign.core.serializers import (
    CalendarDateField,
    LongTextField,
    ModelSerializer,
    Serializer,
    TitleField,
)
from countersign.logbook.models import (
    EntryRole,
    EntryType,
    LogEntry,
    ParticipationType,
    SupervisionLevel,
)


class EntrySerializer(ModelSerializer[LogEntry]):
    resident_id = serializers.UUIDField()
    resident_name = serializers.CharField()
    competency_id = serializers.UUIDField(allow_null=True)
    competency_title = serializers.CharField(allow_null=True)
    verified_by = serializers.UUIDField(source="verified_by_id", read_only=True, allow_null=True)

    class Meta:
        model = LogEntry
        fields = read_only_fields = [
            "id",
            "resident_id",
            "resident_name",
            "type",
            "activity_date",
            "week_start",
            "title",
            "role",
            "competency_id",
            "competency_title",
            "patient_ref",
            "notes",
            "diagnosis",
            "supervision_level",
            "participation_type",
            "citation",
            "audience",
            "attachment_name",
            "attachment_content_type",
            "attachment_size",
            "status",
            "revision",
            "submitted_at",
            "withdrawn_at",
            "score",
            "verified_at",
            "verified_by",
            "verifier_name",
            "verifier_designation",
            "created_at",
            "updated_at",
        ]


class EntryContentSerializer(Serializer):
    type = serializers.ChoiceField(EntryType.choices)
    activity_date = CalendarDateField()
    title = TitleField(required=False, allow_blank=True)
    role = serializers.ChoiceField(EntryRole.choices, required=False, allow_null=True)
    competency_id = serializers.UUIDField(required=False, allow_null=True)
    patient_ref = TitleField(required=False, allow_blank=True)
    notes = LongTextField(required=False, allow_blank=True)
    diagnosis = TitleField(required=False, allow_blank=True)
    supervision_level = serializers.ChoiceField(
        SupervisionLevel.choices, required=False, allow_null=True
    )
    participation_type = serializers.ChoiceField(
        ParticipationType.choices, required=False, allow_null=True
    )
    citation = LongTextField(required=False, allow_blank=True)
    audience = TitleField(required=False, allow_blank=True)
    status = serializers.ChoiceField(
        ["draft", "submitted"],
        required=False,
        help_text="`submitted` also submits the entry. `draft` leaves its status unchanged.",
    )


class NewEntrySerializer(MutationSerializer, EntryContentSerializer):
    id = serializers.UUIDField(required=False)


class EntryUpdateSerializer(RecordMutationSerializer, EntryContentSerializer):
    pass
