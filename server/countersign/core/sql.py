"""
Runs the statements that are written in SQL.

The ORM either cannot express them, or takes longer to compile them than PostgreSQL to run them.
"""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any, TypeVar

from django.db import connection
from django.db.models import Model

from countersign.core.renderers import encode_json

ModelType = TypeVar("ModelType", bound=Model)
Parameters = Sequence[Any] | Mapping[str, Any]


def execute_statement(statement: str, parameters: Parameters) -> int:
    """Returns the number of affected rows."""
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
        return int(cursor.rowcount)


def fetch_rows(statement: str, parameters: Parameters) -> list[tuple[Any, ...]]:
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
        return list(cursor.fetchall())


@cache
def list_columns(model: type[Model], alias: str = "") -> str:
    """Replaces `*`, with which a prepared statement fails once a migration adds a column."""
    prefix = f"{alias}." if alias else ""
    return ", ".join(f'{prefix}"{field.column}"' for field in model._meta.concrete_fields)


def fetch_records(
    model: type[ModelType], statement: str, parameters: Parameters
) -> list[ModelType]:
    """`statement` selects `list_columns(model)`. Unlike `raw`, this converts no value."""
    return [build_record(model, row) for row in fetch_rows(statement, parameters)]


def build_record(model: type[ModelType], values: Sequence[Any]) -> ModelType:
    field_names = [field.attname for field in model._meta.concrete_fields]
    return model.from_db(connection.alias, field_names, values)


def insert_records(records: Sequence[Model]) -> None:
    """
    Inserts unsaved `records` of one model with one statement, and no transaction of its own.

    Unlike `bulk_create` it reads nothing back, so each record needs its primary key beforehand.
    """
    if not records:
        return
    model = type(records[0])
    table, columns = model._meta.db_table, list_columns(model)
    rows = [
        {field.column: field.pre_save(record, add=True) for field in model._meta.concrete_fields}
        for record in records
    ]
    execute_statement(
        f"INSERT INTO {table} ({columns}) "
        f"SELECT {columns} FROM json_populate_recordset(NULL::{table}, %s)",
        [encode_json(rows).decode()],
    )
