from typing import Any

from rest_framework import serializers

from countersign.core.idempotency import MutationSerializer
from countersign.core.serializers import (
    LongTextField,
    ModelSerializer,
    ResidentQuerySerializer,
    RevisionField,
    ScoreField,
    Serializer,
)
from countersign.logbook.models import EntryAction
from countersign.reviews.models import Feedback, FeedbackTarget


class FeedbackSerializer(ModelSerializer[Feedback]):
    target_type = serializers.ChoiceField(FeedbackTarget.choices)
    target_id = serializers.UUIDField()
    faculty_id = serializers.UUIDField()

    class Meta:
        model = Feedback
        fields = read_only_fields = [
            "id",
            "target_type",
            "target_id",
            "thesis_version",
            "thesis_decision",
            "faculty_id",
            "faculty_name",
            "faculty_role_label",
            "score",
            "strengths",
            "improvements",
            "comment",
            "created_at",
            "updated_at",
        ]


class FeedbackQuerySerializer(ResidentQuerySerializer):
    target_type = serializers.ChoiceField(FeedbackTarget.choices, required=False)
    target_id = serializers.UUIDField(required=False)


class FeedbackContentSerializer(Serializer):
    score = ScoreField(required=False, allow_null=True)
    strengths = LongTextField(required=False, allow_blank=True)
    improvements = LongTextField(required=False, allow_blank=True)
    comment = LongTextField(required=False, allow_blank=True)


class NewFeedbackSerializer(MutationSerializer, FeedbackContentSerializer):
    target_type = serializers.ChoiceField(FeedbackTarget.choices)
    target_id = serializers.UUIDField()
    thesis_version = RevisionField(
        required=False, help_text="If the thesis item has a later version, the answer is 409."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["target_type"] != FeedbackTarget.THESIS_ITEM:
            attrs.pop("thesis_version", None)
        if not any(attrs.get(name) for name in FeedbackContentSerializer().get_fields()):
            raise serializers.ValidationError("Give a score or write some feedback.")
        return super().validate(attrs)


class FeedbackPhrasesSerializer(Serializer):
    strengths = serializers.ListField(child=serializers.CharField())
    improvements = serializers.ListField(child=serializers.CharField())
    comment = serializers.ListField(child=serializers.CharField())


class ThreadItemSerializer(Serializer):
    id = serializers.UUIDField()
    action = serializers.ChoiceField(
        EntryAction.choices, allow_null=True, help_text="Null for feedback without a decision."
    )
    actor_name = serializers.CharField()
    actor_role_label = serializers.CharField()
    reason = serializers.CharField()
    feedback = FeedbackSerializer(allow_null=True)
    created_at = serializers.DateTimeField()
