from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.contrib.postgres.fields import ArrayField
from django.db.models import Func, OuterRef, Q, QuerySet
from django.db.models.functions import Cast

from countersign.accounts.authentication import get_user
from countersign.accounts.models import User, UserRole
from countersign.core.pagination import KeysetPagination

SINGLE_RESIDENT_PARAMETERS = {"resident_id", "target_id"}


class ResidentRecordPagination(KeysetPagination):
    """
    Pages a table whose index holds each resident's rows in the order of the list.

    PostgreSQL would sort every row of a department to find one page. This class first finds where
    the page ends, from one page of index entries per resident, and sorts only the rows up to there.
    """

    def fetch_rows(self, queryset: QuerySet[Any], row_count: int, view: Any) -> list[Any]:
        user = get_user(view.request)
        parameters = view.request.query_params.keys()
        if user.role != UserRole.RESIDENT and not parameters & SINGLE_RESIDENT_PARAMETERS:
            page_filter, expected_count = build_page_filter(queryset, row_count, user)
            rows = super().fetch_rows(queryset.filter(page_filter), row_count, view)
            # Fewer rows mean that one left the list between the queries, not that the list ends.
            if len(rows) >= expected_count:
                return rows
        return super().fetch_rows(queryset, row_count, view)


def build_page_filter(queryset: QuerySet[Any], row_count: int, faculty: User) -> tuple[Q, int]:
    """Bounds the first ordering column to the first `row_count` rows, and counts those found."""
    ordering = str(queryset.query.order_by[0])
    column, is_descending = ordering.removeprefix("-"), ordering.startswith("-")
    resident_rows = queryset.filter(resident_id=OuterRef("resident_id")).order_by(ordering)
    field = queryset.model._meta.get_field(column)
    # Django replaces the subquery with an untyped NULL if `faculty` has no residents.
    array = Cast(ArraySubquery(resident_rows.values(column)[:row_count]), ArrayField(field))
    resident_values = Func(array, function="unnest", output_field=field)
    values = faculty.supervisions.annotate(value=resident_values).values_list("value", flat=True)
    first_values = list(values.order_by("-value" if is_descending else "value")[:row_count])
    if not first_values:
        return Q(pk__in=[]), 0
    lookup = f"{column}__gte" if is_descending else f"{column}__lte"
    return Q(**{lookup: first_values[-1]}), len(first_values)
