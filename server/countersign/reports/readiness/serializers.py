from rest_framework import serializers

from countersign.core.serializers import Serializer
from countersign.reports.readiness.pace import PaceStatus
from countersign.reports.readiness.requirements import RequirementKey, RequirementState


class RequirementSerializer(Serializer):
    key = serializers.ChoiceField(RequirementKey.choices)
    title = serializers.CharField()
    state = serializers.ChoiceField(RequirementState.choices)
    evidence = serializers.CharField()
    thesis_item_id = serializers.UUIDField(allow_null=True)


class LaggingItemSerializer(Serializer):
    competency_id = serializers.UUIDField()
    title = serializers.CharField()
    required_count = serializers.IntegerField()
    expected_count = serializers.IntegerField()
    achieved_count = serializers.IntegerField()
    shortfall = serializers.IntegerField()


class PaceSerializer(Serializer):
    status = serializers.ChoiceField(PaceStatus.choices)
    elapsed_percent = serializers.IntegerField()
    achieved_percent = serializers.IntegerField()
    lagging_items = LaggingItemSerializer(many=True, help_text="Largest shortfall first.")


class ExamReadinessSerializer(Serializer):
    is_ready = serializers.BooleanField()
    met_count = serializers.IntegerField()
    course_end_date = serializers.DateField(source="resident.course_end_date")
    requirements = RequirementSerializer(many=True)
    pace = PaceSerializer(allow_null=True, help_text="Null without a competency module.")
