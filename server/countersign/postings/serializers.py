from rest_framework import serializers

from countersign.core.idempotency import MutationSerializer, RecordMutationSerializer
from countersign.core.serializers import (
    CalendarDateField,
    LongTextField,
    ModelSerializer,
    Serializer,
    TitleField,
)
from countersign.postings.models import DrpPosting, PostingStatus, Rotation, RotationKind

PERIOD_FIELDS = [
    "id",
    "resident_id",
    "start_date",
    "end_date",
    "notes",
    "status",
    "revision",
    "created_at",
    "updated_at",
]


class DrpPostingSerializer(ModelSerializer[DrpPosting]):
    resident_id = serializers.UUIDField()
    status = serializers.ChoiceField(PostingStatus.choices)

    class Meta:
        model = DrpPosting
        fields = read_only_fields = [*PERIOD_FIELDS, "district", "facility", "supervisor_name"]


class RotationSerializer(ModelSerializer[Rotation]):
    resident_id = serializers.UUIDField()
    status = serializers.ChoiceField(PostingStatus.choices)

    class Meta:
        model = Rotation
        fields = read_only_fields = [*PERIOD_FIELDS, "kind", "unit"]


class PeriodContentSerializer(Serializer):
    start_date = CalendarDateField()
    end_date = CalendarDateField()
    notes = LongTextField(required=False, allow_blank=True)


class DrpPostingContentSerializer(PeriodContentSerializer):
    district = TitleField()
    facility = TitleField()
    supervisor_name = TitleField(required=False, allow_blank=True)


class RotationContentSerializer(PeriodContentSerializer):
    kind = serializers.ChoiceField(RotationKind.choices)
    unit = TitleField(
        required=False, allow_blank=True, help_text="The unit of a rotation, or the type of leave."
    )


class NewDrpPostingSerializer(MutationSerializer, DrpPostingContentSerializer):
    id = serializers.UUIDField(required=False)


class DrpPostingUpdateSerializer(RecordMutationSerializer, DrpPostingContentSerializer):
    pass


class NewRotationSerializer(MutationSerializer, RotationContentSerializer):
    id = serializers.UUIDField(required=False)


class RotationUpdateSerializer(RecordMutationSerializer, RotationContentSerializer):
    pass
