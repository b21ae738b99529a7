"""Serializes a response without REST framework's cost per request and per field."""

from collections.abc import Callable, Mapping
from datetime import date, datetime
from functools import cache, cached_property
from operator import attrgetter
from types import MethodType, NoneType
from typing import Any
from uuid import UUID

from django.core.exceptions import ObjectDoesNotExist
from django.utils import timezone
from rest_framework import serializers

Field = serializers.Field[Any, Any, Any, Any]
Getter = Callable[[Any], Any]


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(timezone.get_default_timezone()).isoformat()


JSON_TYPES = {str, int, bool, NoneType}
FORMATTERS: dict[type, Callable[[Any], str]] = {
    UUID: str,
    date: date.isoformat,
    datetime: format_timestamp,
}


@cache
def get_shared_serializer(
    serializer_class: type[serializers.Serializer[Any]], *, partial: bool = False
) -> serializers.Serializer[Any]:
    """Returns an instance without data or context, which builds its fields once per process."""
    return serializer_class(partial=partial)


def format_value(value: Any, field: Field) -> Any:
    if formatter := FORMATTERS.get(type(value)):
        return formatter(value)
    if type(value) is MethodType:
        value = value()
    return None if value is None else field.to_representation(value)


def build_getter(field: Field) -> Getter:
    return field.get_attribute if field.source == "*" else attrgetter(str(field.source))


class DirectRepresentationMixin(serializers.Serializer[Any]):
    # No docstring: drf-spectacular would publish it as the description of every schema.

    @cached_property
    def getters(self) -> list[tuple[str, Field, Getter]]:
        owner = self if self.context else get_shared_serializer(type(self))
        return [
            (name, field, build_getter(field))
            for name, field in owner.fields.items()
            if not field.write_only
        ]

    def to_representation(self, instance: Any) -> dict[str, Any]:
        """
        Formats a scalar by its type, and any other value with its field.

        An attribute must have the type that its field declares. Declare a foreign key as a
        UUIDField or a nested serializer, because a related field would load the related row.
        """
        is_mapping = isinstance(instance, Mapping)
        data = {}
        for name, field, get_value in self.getters:
            try:
                value = field.get_attribute(instance) if is_mapping else get_value(instance)
            except (AttributeError, ObjectDoesNotExist):
                # The field decides whether a missing relation is null, a default or an error.
                value = field.get_attribute(instance)
            data[name] = value if type(value) in JSON_TYPES else format_value(value, field)
        return data
