from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.contrib.postgres.fields import ArrayField
from django.db.models import Func, OuterRef, QuerySet
from django.db.models.functions import Cast
from rest_framework.request import Request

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

    def select_rows(
        self, queryset: QuerySet[Any], row_count: int, request: Request
    ) -> QuerySet[Any]:
        user = get_user(request)
        if (
            user.role != UserRole.RESIDENT
            and not request.query_params.keys() & SINGLE_RESIDENT_PARAMETERS
        ):
            queryset = limit_to_first_rows(queryset, row_count, user)
        return super().select_rows(queryset, row_count, request)


def limit_to_first_rows(queryset: QuerySet[Any], row_count: int, faculty: User) -> QuerySet[Any]:
    """Bounds the first ordering column of `queryset` by its value in row number `row_count`."""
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
        return queryset.none()
    return queryset.filter(**{f"{column}__{'gte' if is_descending else 'lte'}": first_values[-1]})
