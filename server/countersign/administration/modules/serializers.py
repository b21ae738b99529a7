from rest_framework import serializers

from countersign.administration.imports.serializers import FileImportSerializer
from countersign.administration.modules.columns import EDITABLE_FIELDS
from countersign.administration.modules.fields import (
    ItemCodeField,
    ItemTitleField,
    RequiredCountField,
)
from countersign.core.serializers import ModelSerializer, Serializer
from countersign.curriculum.models import CompetencyCategory, CompetencyItem
from countersign.curriculum.serializers import SpecialtySerializer


class ItemCountsBySourceSerializer(Serializer):
    curriculum = serializers.IntegerField()
    default = serializers.IntegerField()
    starter = serializers.IntegerField()
    college = serializers.IntegerField()


class ModuleSummarySerializer(Serializer):
    specialty = SpecialtySerializer()
    active_item_counts = ItemCountsBySourceSerializer()


class ModuleItemSerializer(ModelSerializer[CompetencyItem]):
    """Needs `linked_item_ids` in its context."""

    has_entries = serializers.SerializerMethodField()

    class Meta:
        model = CompetencyItem
        fields = read_only_fields = [
            "id",
            "code",
            *EDITABLE_FIELDS,
            "count_source",
            "has_entries",
            "created_at",
            "updated_at",
        ]

    def get_has_entries(self, item: CompetencyItem) -> bool:
        return item.id in self.context["linked_item_ids"]


class ModuleSerializer(Serializer):
    specialty = SpecialtySerializer()
    items = ModuleItemSerializer(many=True, source="get_items")


class ModuleItemUpdateSerializer(Serializer):
    title = ItemTitleField()
    category = serializers.ChoiceField(CompetencyCategory.choices)
    required_observed = RequiredCountField(required=False)
    required_assisted = RequiredCountField(required=False)
    required_performed = RequiredCountField(required=False)
    required_sessions = RequiredCountField(required=False)
    is_active = serializers.BooleanField(required=False)


class NewModuleItemSerializer(ModuleItemUpdateSerializer):
    code = ItemCodeField(required=False, allow_blank=True, help_text="Generated if empty.")


class ModuleFileImportSerializer(FileImportSerializer):
    replaces_edits = serializers.BooleanField(
        default=False, help_text="Whether rows overwrite items that were edited in the app."
    )
