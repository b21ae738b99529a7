from collections.abc import Callable, Mapping
from typing import TypeVar

from openpyxl.cell.cell import ERROR_CODES
from rest_framework.exceptions import ValidationError

from countersign.core.error_handlers import flatten_field_errors
from countersign.core.spreadsheets.columns import Column
from countersign.core.spreadsheets.errors import CellError
from countersign.core.spreadsheets.reader import Row
from countersign.core.spreadsheets.text import get_match_key, quote_text

Value = TypeVar("Value")

EMPTY_PLACEHOLDERS = {"-", "--", "–", "—", "na", "n/a", "n.a.", "nil"}


class RowParser:
    """Parses the cells of `row`, and collects every error so that one preview shows them all."""

    def __init__(self, row: Row) -> None:
        self.row = row
        self.errors: list[str] = []

    def has_column(self, column: Column) -> bool:
        return column.key in self.row.values

    def get_text(self, column: Column) -> str:
        text = self.row.values.get(column.key, "")
        return "" if text.lower() in EMPTY_PLACEHOLDERS else text

    def add_error(self, column: Column, message: str) -> None:
        self.errors.append(f"{column.label}: {message}")

    def parse_optional(self, column: Column, parse_text: Callable[[str], Value]) -> Value | None:
        """Returns None for an empty or invalid cell."""
        text = self.get_text(column)
        if text in ERROR_CODES:
            self.add_error(column, f"The cell shows the spreadsheet error {text}.")
            return None
        try:
            return parse_text(text) if text else None
        except CellError as error:
            self.add_error(column, str(error))
        except ValidationError as error:
            [message] = flatten_field_errors(error.detail).values()
            self.add_error(column, f"{quote_text(text)} is not valid. {message}")
        return None

    def parse_required(self, column: Column, parse_text: Callable[[str], Value]) -> Value | None:
        if not self.get_text(column):
            self.errors.append(f"{column.label} is missing.")
        return self.parse_optional(column, parse_text)


def parse_keyword(text: str, values_by_keyword: Mapping[str, Value], expected: str) -> Value:
    """The keys of `values_by_keyword` are match keys. `expected` lists the choices for users."""
    keyword = get_match_key(text)
    if keyword not in values_by_keyword:
        raise CellError(f"{quote_text(text)} is not known. Write {expected}.")
    return values_by_keyword[keyword]
