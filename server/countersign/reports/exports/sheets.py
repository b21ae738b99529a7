from collections.abc import Callable, Iterable, Mapping
from typing import TypeVar

from countersign.core.spreadsheets.writer import CellValue, Sheet

Record = TypeVar("Record")

MIN_COLUMN_WIDTH = 18


def build_sheet(
    name: str, records: Iterable[Record], columns: Mapping[str, Callable[[Record], CellValue]]
) -> Sheet:
    """`columns` maps each heading to the function that reads its cell from a record."""
    return Sheet(
        name,
        header=list(columns),
        rows=([read_cell(record) for read_cell in columns.values()] for record in records),
        column_widths=[max(len(heading) + 2, MIN_COLUMN_WIDTH) for heading in columns],
    )
