from typing import Any

from rest_framework import serializers

from countersign.core.serializers import Serializer
from countersign.curriculum.models import CompetencyCategory, CountSource


class ProgressCountSerializer(Serializer):
    achieved = serializers.IntegerField(help_text="Verified entries.")
    pending = serializers.IntegerField(help_text="Submitted entries.")

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A declared attribute named `required` would shadow `Field.required`.
        return {"required": serializers.IntegerField(), **super().get_fields()}


class CategoryProgressSerializer(ProgressCountSerializer):
    category = serializers.ChoiceField(CompetencyCategory.choices)


class ProgressSummarySerializer(ProgressCountSerializer):
    """Totals of a module's active items. Each count is capped at its requirement."""

    percent = serializers.IntegerField()
    item_count = serializers.IntegerField()
    complete_item_count = serializers.IntegerField()
    categories = CategoryProgressSerializer(many=True)


class CompetencyCountsSerializer(Serializer):
    observed = ProgressCountSerializer()
    assisted = ProgressCountSerializer()
    performed = ProgressCountSerializer()
    sessions = ProgressCountSerializer()


class CompetencySerializer(Serializer):
    id = serializers.UUIDField(source="item.id")
    code = serializers.CharField(source="item.code")
    title = serializers.CharField(source="item.title")
    category = serializers.ChoiceField(CompetencyCategory.choices, source="item.category")
    count_source = serializers.ChoiceField(CountSource.choices, source="item.count_source")
    is_active = serializers.BooleanField(source="item.is_active")
    counts = CompetencyCountsSerializer()
    is_complete = serializers.BooleanField()
    use_count = serializers.IntegerField(help_text="Linked entries that the user may list.")
    last_used_at = serializers.DateTimeField(allow_null=True)


class ModuleProgressSerializer(Serializer):
    summary = ProgressSummarySerializer()
    results = CompetencySerializer(many=True, source="competencies")
