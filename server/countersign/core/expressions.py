from typing import Any

from django.db.models import BooleanField, DateField, Func, IntegerField, QuerySet, Subquery


def build_row_count(queryset: QuerySet[Any]) -> Subquery:
    # Unlike Count, a plain Func adds no GROUP BY, so no rows give 0 instead of NULL.
    row_count = Func(template="count(*)", output_field=IntegerField())
    return Subquery(queryset.values(row_count=row_count))


class MonthStart(Func):
    """TruncMonth for a date. It avoids the cost of a time zone conversion per row."""

    template = "date_trunc('month', %(expressions)s::timestamp)::date"
    output_field = DateField()


class IsNotDistinct(Func):
    """Compares two expressions, and treats two nulls as equal."""

    template = "(%(expressions)s)"
    arg_joiner = " IS NOT DISTINCT FROM "
    arity = 2
    output_field = BooleanField()
