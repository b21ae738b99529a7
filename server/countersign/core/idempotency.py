"""Makes a write safe to retry after its response was lost."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.core.locks import acquire_locks
from countersign.core.models import AppliedMutation
from countersign.core.representation import get_shared_serializer
from countersign.core.serializers import RevisionField, Serializer

STORED_RESPONSES = AppliedMutation.objects.values_list("response_body", "response_status")


class MutationSerializer(Serializer):
    mutation_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Leaves out `mutation_id`, which `apply_once` consumes before the handler runs."""
        return {name: value for name, value in attrs.items() if name != "mutation_id"}


class RecordMutationSerializer(MutationSerializer):
    revision = RevisionField(
        required=False, help_text="If the record has another revision, the answer is 409."
    )


def apply_once(handler: Callable[..., Response]) -> Callable[..., Response]:
    """
    Decorates a view method so that a repeated `mutation_id` returns the first response.

    `mutation_id` is optional. It is a query parameter of DELETE and a body field otherwise.
    """

    @wraps(handler)
    def handle_request(view: APIView, request: Request, **path_parameters: Any) -> Response:
        data = request.query_params if request.method == "DELETE" else request.data
        mutation_id = (
            get_shared_serializer(MutationSerializer).to_internal_value(data).get("mutation_id")
        )
        if mutation_id is None:
            return handler(view, request, **path_parameters)

        key = {"user_id": request.user.pk, "mutation_id": mutation_id}
        acquire_locks([f"{request.user.pk}:{mutation_id}"])
        if stored_responses := STORED_RESPONSES.filter(**key):
            return Response(*stored_responses[0])

        response = handler(view, request, **path_parameters)
        AppliedMutation.objects.create(
            **key, response_status=response.status_code, response_body=response.data
        )
        return response

    return handle_request
