import json
from typing import Any, Protocol, runtime_checkable

from django.core import signing
from django.db.models import Q, QuerySet
from rest_framework import serializers
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from countersign.core.errors import RuleError
from countersign.core.serializers import Serializer, validate_input

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


class PageQuerySerializer(Serializer):
    cursor = serializers.CharField(required=False)
    page_size = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE
    )


def build_keyset_filter(ordering: list[str], values: list[str]) -> Q:
    """Matches the rows that `ordering` sorts after the row that has `values`."""
    field = ordering[0].removeprefix("-")
    comparison = "lt" if ordering[0].startswith("-") else "gt"
    is_after = Q((f"{field}__{comparison}", values[0]))
    if len(ordering) == 1:
        return is_after
    is_equal_or_after = Q((f"{field}__{comparison}e", values[0]))
    return is_equal_or_after & (is_after | build_keyset_filter(ordering[1:], values[1:]))


def reload_rows(selection: QuerySet[Any], source: QuerySet[Any]) -> QuerySet[Any]:
    """Returns the rows of `source` that the sliced `selection` has, in the same order."""
    return source.filter(id__in=selection.values("id")).order_by(*selection.query.order_by)


@runtime_checkable
class HasPageQueryset(Protocol):
    def get_page_queryset(self) -> QuerySet[Any]:
        """Has a view's joins and annotations, for one page instead of every sorted row."""


class KeysetPagination(BasePagination):
    """
    Pages by every column of the queryset's `order_by`, which must be non-null and end with `id`.

    REST framework's CursorPagination uses an offset among rows that tie on the first column, so it
    skips rows when earlier ones leave the list, as they do in a review queue.
    """

    next_url: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        query = validate_input(PageQuerySerializer, request.query_params)
        ordering = [str(column) for column in queryset.query.order_by]
        signer = signing.Signer(salt=json.dumps(ordering))
        if "cursor" in query:
            try:
                values = signer.unsign_object(query["cursor"])
            except signing.BadSignature as error:
                raise RuleError("Reload the list and try again.", field="cursor") from error
            queryset = queryset.filter(build_keyset_filter(ordering, values))

        rows = self.fetch_rows(queryset, query["page_size"] + 1, view)
        page = rows[: query["page_size"]]
        if len(rows) > len(page):
            values = [str(getattr(page[-1], column.removeprefix("-"))) for column in ordering]
            cursor = signer.sign_object(values)
            self.next_url = replace_query_param(request.build_absolute_uri(), "cursor", cursor)
        return page

    def fetch_rows(self, queryset: QuerySet[Any], row_count: int, view: Any) -> list[Any]:
        selection = queryset[:row_count]
        if isinstance(view, HasPageQueryset):
            return list(reload_rows(selection, view.get_page_queryset()))
        return list(selection)

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_url})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": ["string", "null"]}},
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        page_size_schema = {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_SIZE}
        return [
            {"name": "cursor", "in": "query", "schema": {"type": "string"}},
            {"name": "page_size", "in": "query", "schema": page_size_schema},
        ]
