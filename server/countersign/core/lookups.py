from typing import Any

from django.core.exceptions import EmptyResultSet
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import Lookup
from django.db.models.sql.compiler import SQLCompiler


class AnyLookup(Lookup[Any]):
    """
    `field__any=ids` is `field__in=ids` for a collection of UUIDs, bound as one array.

    `in` has a placeholder per value, so each number of values would be another prepared statement.
    """

    lookup_name = "any"
    prepare_rhs = False

    def as_sql(
        self, compiler: SQLCompiler, connection: BaseDatabaseWrapper
    ) -> tuple[str, tuple[Any, ...]]:
        column, parameters = self.process_lhs(compiler, connection)
        ids = list(self.rhs)
        if not ids:
            raise EmptyResultSet
        if len(ids) == 1:
            # Only an equality lets an index return rows in the order of its following columns.
            return f"{column} = %s", (*parameters, ids[0])
        return f"{column} = ANY(%s::uuid[])", (*parameters, ids)
