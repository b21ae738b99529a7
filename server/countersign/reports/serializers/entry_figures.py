from rest_framework import serializers

from countersign.core.serializers import Serializer


class EntryFiguresSerializer(Serializer):
    clinical_count = serializers.IntegerField()
    academic_count = serializers.IntegerField()
    teaching_count = serializers.IntegerField()
    verified_count = serializers.IntegerField()
    mean_score = serializers.FloatField(allow_null=True, help_text="Of the entries with a score.")
