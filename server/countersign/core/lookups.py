from typing import Any

from django.core.exceptions import EmptyResultSet
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import Lookup
from django.db.models.sql.compiler import SQLCompiler


class AnyLookup(Lookup[Any]):
    """
    `field__any=values` is `field__in=values` for UUIDs or strings, bound as one array.

    `in` has a placeholder per value. Each number of values is then another prepared statement,
    whose plan builds the array again for every row that it filters.
    """

    lookup_name = "any"
    prepare_rhs = False

    def as_sql(
        self, compiler: SQLCompiler, connection: BaseDatabaseWrapper
    ) -> tuple[str, tuple[Any, ...]]:
        column, parameters = self.process_lhs(compiler, connection)
        values = list(self.rhs)
        if not values:
            raise EmptyResultSet
        if len(values) == 1:
            # Only an equality lets an index return rows in the order of its following columns.
            return f"{column} = %s", (*parameters, values[0])
        return f"{column} = ANY(%s)", (*parameters, values)
