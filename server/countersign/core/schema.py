from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers

from countersign.core.serializers import Serializer


class ErrorBodySerializer(Serializer):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A declared attribute named `fields` would shadow `Serializer.fields`.
        return {
            "code": serializers.CharField(),
            "message": serializers.CharField(),
            "fields": serializers.DictField(child=serializers.CharField()),
        }


class ErrorResponseSchema(AutoSchema):
    """Adds the error body to every operation of the OpenAPI file."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation:
            component = self.resolve_serializer(ErrorBodySerializer(), "response")
            operation["responses"]["4XX"] = {
                "description": "The request was refused.",
                "content": {"application/json": {"schema": component.ref}},
            }
        return operation
