from datetime import date
from typing import Any

from rest_framework import serializers

from countersign.core.serializers import (
    BoundedListField,
    CalendarDateField,
    ModelSerializer,
    ResidentQuerySerializer,
    Serializer,
)
from countersign.reports.exports.services import build_authenticity_url
from countersign.reports.models import LogbookExport
from countersign.reports.pdf.logbook import Section

SECTION_VALUES = [section.value for section in Section]


class ExportRangeSerializer(ResidentQuerySerializer):
    start_date = CalendarDateField(required=False)
    end_date = CalendarDateField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("end_date", date.max) < attrs.get("start_date", date.min):
            message = "The end date can’t be before the start date."
            raise serializers.ValidationError({"end_date": message})
        return attrs


class ExportOptionsSerializer(ExportRangeSerializer):
    sections = BoundedListField(
        child=serializers.ChoiceField(SECTION_VALUES),
        min_length=1,
        max_length=len(SECTION_VALUES),
        default=SECTION_VALUES,
        error_messages={"min_length": "Choose at least one section."},
    )


class ExportPreviewSerializer(Serializer):
    resident_name = serializers.CharField(source="resident.user.full_name")
    admission_date = serializers.DateField(source="resident.admission_date")
    course_year = serializers.IntegerField()
    section_counts = serializers.DictField(
        child=serializers.IntegerField(), help_text="The number of records in each section."
    )
    submitted_count = serializers.IntegerField()
    returned_count = serializers.IntegerField()
    draft_count = serializers.IntegerField()


class LogbookExportSerializer(ModelSerializer[LogbookExport]):
    authenticity_url = serializers.SerializerMethodField()

    class Meta:
        model = LogbookExport
        fields = read_only_fields = [
            "id",
            "exporter_name",
            "start_date",
            "end_date",
            "entry_count",
            "sha256",
            "authenticity_url",
            "revoked_at",
            "created_at",
            "updated_at",
        ]

    def get_authenticity_url(self, export: LogbookExport) -> str:
        return build_authenticity_url(self.context["request"].build_absolute_uri("/"), export.token)
