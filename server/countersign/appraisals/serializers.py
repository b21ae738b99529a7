from typing import Any

from rest_framework import serializers

from countersign.accounts.serializers.profiles import ResidentSummarySerializer
from countersign.appraisals.models import SCORE_FIELDS, Appraisal, AppraisalStatus
from countersign.core.idempotency import MutationSerializer
from countersign.core.serializers import (
    MAX_YEAR,
    MIN_YEAR,
    LongTextField,
    ModelSerializer,
    ResidentQuerySerializer,
    ScoreField,
    Serializer,
)


class YearField(serializers.IntegerField):
    def __init__(self, **options: Any) -> None:
        super().__init__(min_value=MIN_YEAR, max_value=MAX_YEAR, **options)


class QuarterNumberField(serializers.IntegerField):
    def __init__(self, **options: Any) -> None:
        super().__init__(min_value=1, max_value=4, **options)


class AppraisalSerializer(ModelSerializer[Appraisal]):
    resident_id = serializers.UUIDField()
    hod_id = serializers.UUIDField()

    class Meta:
        model = Appraisal
        fields = read_only_fields = [
            "id",
            "resident_id",
            "hod_id",
            "hod_name",
            "year",
            "quarter",
            *SCORE_FIELDS,
            "remarks",
            "status",
            "submitted_at",
            "created_at",
            "updated_at",
        ]


class AppraisalContentSerializer(MutationSerializer):
    """A draft may lack scores. The status `submitted` needs all five, and is final."""

    knowledge = ScoreField(required=False, allow_null=True)
    skills = ScoreField(required=False, allow_null=True)
    attitude = ScoreField(required=False, allow_null=True)
    communication = ScoreField(required=False, allow_null=True)
    aetcom_score = ScoreField(required=False, allow_null=True)
    remarks = LongTextField(required=False, allow_blank=True)
    status = serializers.ChoiceField(AppraisalStatus.choices, required=False)


class NewAppraisalSerializer(AppraisalContentSerializer):
    resident_id = serializers.UUIDField()
    year = YearField()
    quarter = QuarterNumberField()


class AppraisalQuerySerializer(ResidentQuerySerializer):
    year = YearField(required=False)
    quarter = QuarterNumberField(required=False)


class QuarterQuerySerializer(Serializer):
    year = YearField(required=False)
    quarter = QuarterNumberField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("year" in attrs) != ("quarter" in attrs):
            raise serializers.ValidationError({"quarter": "Give both the year and the quarter."})
        return attrs


class QuarterSerializer(Serializer):
    year = serializers.IntegerField()
    number = serializers.IntegerField()
    display_name = serializers.CharField(source="label")


class ResidentQuarterSerializer(Serializer):
    resident = ResidentSummarySerializer()
    quarter = QuarterSerializer()
    appraisal = AppraisalSerializer(allow_null=True, help_text="Only the HOD receives a draft.")
    is_due = serializers.BooleanField()


class QuarterOptionSerializer(Serializer):
    quarter = QuarterSerializer()
    due_count = serializers.IntegerField()


class QuarterAppraisalsSerializer(Serializer):
    quarter = QuarterSerializer()
    options = QuarterOptionSerializer(many=True, help_text="Every begun quarter, latest first.")
    results = ResidentQuarterSerializer(many=True)


class ResidentAppraisalsSerializer(Serializer):
    resident = ResidentSummarySerializer()
    results = ResidentQuarterSerializer(many=True, help_text="Latest first.")
