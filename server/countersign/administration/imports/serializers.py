from rest_framework import serializers

from countersign.administration.imports.reports import ImportOutcome
from countersign.core.serializers import Serializer


class ImportSerializer(Serializer):
    is_confirmed = serializers.BooleanField(
        default=False, help_text="If false, the response is a preview and nothing is saved."
    )


class FileImportSerializer(ImportSerializer):
    file = serializers.FileField(allow_empty_file=True, help_text="A CSV or XLSX file.")


class ImportRowSerializer(Serializer):
    location = serializers.CharField(help_text="Empty for a row of the bundled dataset.")
    title = serializers.CharField()
    detail = serializers.CharField()
    outcome = serializers.ChoiceField(ImportOutcome.choices)
    messages = serializers.ListField(child=serializers.CharField())


class ImportReportSerializer(Serializer):
    rows = ImportRowSerializer(many=True)
    notices = serializers.ListField(child=serializers.CharField())
    new_departments = serializers.ListField(child=serializers.CharField())
    new_courses = serializers.ListField(child=serializers.CharField())
