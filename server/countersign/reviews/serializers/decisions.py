from typing import Any

from rest_framework import serializers

from countersign.core.idempotency import MutationSerializer
from countersign.core.serializers import (
    BoundedListField,
    LongTextField,
    ModelSerializer,
    RevisionField,
    ScoreField,
    Serializer,
)
from countersign.logbook.models import LogEntry
from countersign.reviews.serializers.feedback import FeedbackContentSerializer

MAX_SELECTION_SIZE = 2000


class SelectionField(BoundedListField):
    """The records of a bulk action."""

    def __init__(self, *, plural_noun: str, **options: Any) -> None:
        messages = {
            "empty": f"Select some {plural_noun} first.",
            "max_length": f"Select at most {MAX_SELECTION_SIZE:,} {plural_noun} at a time.",
        }
        super().__init__(
            allow_empty=False, max_length=MAX_SELECTION_SIZE, error_messages=messages, **options
        )


class DecisionSerializer(MutationSerializer):
    revision = RevisionField(help_text="The revision that the reviewer saw; any other gives 409.")


class EntryVerificationSerializer(DecisionSerializer, FeedbackContentSerializer):
    score = ScoreField()


class EntryReturnSerializer(DecisionSerializer, FeedbackContentSerializer):
    comment = LongTextField(
        error_messages=dict.fromkeys(["required", "blank"], "Say what the resident should change.")
    )


class EntryReopeningSerializer(DecisionSerializer):
    reason = LongTextField(
        error_messages=dict.fromkeys(["required", "blank"], "Say why you are reopening this entry.")
    )


class EntryRevisionSerializer(Serializer):
    id = serializers.UUIDField()
    revision = RevisionField()


class BulkVerificationSerializer(MutationSerializer):
    entries = SelectionField(child=EntryRevisionSerializer(), plural_noun="entries")
    score = ScoreField(required=False, allow_null=True)


class ChangedEntrySerializer(ModelSerializer[LogEntry]):
    class Meta:
        model = LogEntry
        fields = read_only_fields = ["id", "title", "activity_date", "status", "revision"]


class BulkVerificationResultSerializer(Serializer):
    verified_count = serializers.IntegerField()
    done_month_count = serializers.IntegerField()
    changed_entries = ChangedEntrySerializer(many=True, help_text="These were left as they are.")
