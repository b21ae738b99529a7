from typing import Any

from django.db.models import Func, IntegerField, QuerySet, Subquery


def build_row_count(queryset: QuerySet[Any]) -> Subquery:
    # Unlike Count, a plain Func adds no GROUP BY, so no rows give 0 instead of NULL.
    row_count = Func(template="count(*)", output_field=IntegerField())
    return Subquery(queryset.values(row_count=row_count))
