from rest_framework import serializers

from countersign.core.idempotency import MutationSerializer
from countersign.core.serializers import (
    ModelSerializer,
    ResidentQuerySerializer,
    Serializer,
    TitleField,
)
from countersign.core.uploads.fields import UploadField
from countersign.thesis.models import ThesisCategory, ThesisItem, ThesisVersion


class ThesisVersionSerializer(ModelSerializer[ThesisVersion]):
    class Meta:
        model = ThesisVersion
        fields = ["id", "number", "file_name", "content_type", "size", "created_at", "updated_at"]
        read_only_fields = fields


class ThesisItemSerializer(ModelSerializer[ThesisItem]):
    resident_id = serializers.UUIDField(read_only=True)
    resident_name = serializers.CharField(read_only=True)
    versions = ThesisVersionSerializer(many=True, read_only=True, help_text="Newest first.")

    class Meta:
        model = ThesisItem
        fields = [
            "id",
            "resident_id",
            "resident_name",
            "category",
            "title",
            "version",
            "versions",
            "status",
            "archived",
            "revision",
            "decided_at",
            "decided_by_name",
            "decision_comment",
            "uploaded_at",
            "created_at",
            "updated_at",
        ]
        read_only_fields = fields


class ThesisItemDetailSerializer(ThesisItemSerializer):
    can_decide = serializers.SerializerMethodField()

    class Meta(ThesisItemSerializer.Meta):
        fields = [*ThesisItemSerializer.Meta.fields, "can_decide"]

    def get_can_decide(self, item: ThesisItem) -> bool:
        supervision = item.resident.supervisions.filter(faculty=self.context["user"]).first()
        return supervision is not None and supervision.can_decide


class ThesisItemQuerySerializer(ResidentQuerySerializer):
    awaiting_review = serializers.BooleanField(
        default=False, help_text="Only items without a decision, longest waiting first."
    )


class NewThesisVersionSerializer(MutationSerializer):
    file = UploadField()


class ThesisItemContentSerializer(Serializer):
    category = serializers.ChoiceField(ThesisCategory.choices)
    title = TitleField()


class NewThesisItemSerializer(ThesisItemContentSerializer, NewThesisVersionSerializer):
    """An item comes with its first file, so that an interrupted upload leaves nothing."""
