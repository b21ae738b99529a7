"""Shared serializers, and fields with the product's limits and wording."""

from datetime import date, datetime
from typing import Any, TypeVar

from django.db.models import Model
from rest_framework import serializers

from countersign.core.limits import MAX_SCORE, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH, MIN_SCORE
from countersign.core.representation import DirectRepresentationMixin, get_shared_serializer

ModelType = TypeVar("ModelType", bound=Model)

MIN_YEAR = 2000
MAX_YEAR = 2100


class Serializer(DirectRepresentationMixin):
    pass


class ModelSerializer(DirectRepresentationMixin, serializers.ModelSerializer[ModelType]):
    pass


def validate_input(
    serializer_class: type[Serializer], data: Any, *, partial: bool = False
) -> dict[str, Any]:
    """Returns the validated `data`, or raises the error that the API answers with 422."""
    return dict(get_shared_serializer(serializer_class, partial=partial).run_validation(data))


class ResidentQuerySerializer(Serializer):
    """The query parameter with which faculty select one resident's records."""

    resident_id = serializers.UUIDField(required=False)


class TitleField(serializers.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_TITLE_LENGTH, **options)


class LongTextField(serializers.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_TEXT_LENGTH, **options)


class ScoreField(serializers.IntegerField):
    default_error_messages = dict.fromkeys(
        ["required", "null", "invalid", "min_value", "max_value"],
        f"Choose a score from {MIN_SCORE} to {MAX_SCORE}.",
    )

    def __init__(self, **options: Any) -> None:
        super().__init__(min_value=MIN_SCORE, max_value=MAX_SCORE, **options)


class RevisionField(serializers.IntegerField):
    def __init__(self, **options: Any) -> None:
        super().__init__(min_value=1, max_value=2**31 - 1, **options)


class CalendarDateField(serializers.DateField):
    """A date whose year is bounded, so that date arithmetic on it cannot overflow."""

    def to_internal_value(self, value: date | str) -> date:
        parsed_date = super().to_internal_value(value)
        if not MIN_YEAR <= parsed_date.year <= MAX_YEAR:
            raise serializers.ValidationError(f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.")
        return parsed_date


class TimestampField(serializers.DateTimeField):
    """DateTimeField raises OverflowError for a time in year 1 that has no UTC offset."""

    def enforce_timezone(self, value: datetime) -> datetime:
        try:
            return super().enforce_timezone(value)
        except OverflowError:
            self.fail("overflow")


class BoundedListField(serializers.ListField):
    """Checks `max_length` first. ListField would parse every item, and report an error for each."""

    def to_internal_value(self, data: Any) -> list[Any]:
        if isinstance(data, list) and self.max_length and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().to_internal_value(data)
