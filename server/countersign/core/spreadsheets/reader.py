"""Reads a table from a CSV or XLSX file as offices save it."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from itertools import groupby, islice
from typing import IO

from countersign.core.spreadsheets import limits
from countersign.core.spreadsheets.columns import Column, ColumnMatcher
from countersign.core.spreadsheets.csv_rows import read_csv_rows
from countersign.core.spreadsheets.errors import FILE_TOO_LARGE_MESSAGE, SpreadsheetError
from countersign.core.spreadsheets.source_rows import SourceRow
from countersign.core.spreadsheets.text import get_match_key, quote_text
from countersign.core.spreadsheets.xlsx_rows import read_xlsx_rows

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of both .xls files and password-protected .xlsx files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
SERIAL_NUMBER_HEADINGS = {"", "no", "sn", "sno", "slno", "srno", "serialno"}
TOO_MANY_ROWS_MESSAGE = (
    f"This file has more than {limits.MAX_ROW_COUNT:,} rows. Split it and import each part."
)


@dataclass(frozen=True)
class Row:
    """A data row. `values` has the key of each column that the row's header names."""

    sheet_name: str
    number: int
    values: dict[str, str]


@dataclass
class Table:
    """The rows of all sheets, and a notice for each sheet or column that was not read."""

    rows: list[Row] = field(default_factory=list)
    notices: list[str] = field(default_factory=list)

    def add_row(self, row: Row) -> None:
        if len(self.rows) == limits.MAX_ROW_COUNT:
            raise SpreadsheetError(TOO_MANY_ROWS_MESSAGE)
        self.rows.append(row)

    def add_notice(self, notice: str) -> None:
        if notice not in self.notices:
            self.notices.append(notice)


@dataclass(frozen=True)
class Header:
    source: SourceRow
    columns: dict[int, Column]


def read_table(
    file: IO[bytes], columns: Sequence[Column], *, help_sheet_names: Sequence[str] = ()
) -> Table:
    """Reads every visible sheet that has the required `columns`, or raises SpreadsheetError.

    Each other sheet gets a notice, except for the `help_sheet_names` of a template.
    """
    matcher = ColumnMatcher(columns)
    table = Table()
    headers = []
    sheets = groupby(
        _read_source_rows(file, matcher), key=lambda row: (row.sheet_name, row.is_sheet_hidden)
    )
    for (sheet_name, is_hidden), source_rows in sheets:
        if is_hidden:
            table.add_notice(f"The hidden sheet {quote_text(sheet_name)} was not read.")
            continue
        header = _find_header(source_rows, matcher)
        headers.append(header)
        if matcher.is_header(header.columns):
            _read_data_rows(source_rows, header, matcher, table)
        elif sheet_name not in help_sheet_names:
            reason = matcher.describe_missing_header(header.columns) if header.columns else ""
            table.add_notice(f"The sheet {quote_text(sheet_name)} was not read. {reason}".strip())
    if not table.rows:
        raise SpreadsheetError(_describe_empty_table(headers, matcher))
    return table


def _read_source_rows(file: IO[bytes], matcher: ColumnMatcher) -> Iterator[SourceRow]:
    content = file.read(limits.MAX_FILE_BYTES + 1)
    if len(content) > limits.MAX_FILE_BYTES:
        raise SpreadsheetError(FILE_TOO_LARGE_MESSAGE)
    if content.startswith(OLE_SIGNATURE):
        raise SpreadsheetError(
            "This is an old .xls file or has a password. Open it in Excel and save it as "
            ".xlsx, without a password."
        )
    is_xlsx = content.startswith(ZIP_SIGNATURE)
    source_rows = read_xlsx_rows(content) if is_xlsx else read_csv_rows(content, matcher)
    for row_count, source in enumerate(source_rows, start=1):
        if row_count > limits.MAX_SOURCE_ROW_COUNT:
            raise SpreadsheetError(TOO_MANY_ROWS_MESSAGE)
        yield source


def _find_header(source_rows: Iterator[SourceRow], matcher: ColumnMatcher) -> Header:
    """Consumes rows up to the first that has the required columns, else returns the closest."""
    candidates = []
    for source in islice(source_rows, limits.MAX_TITLE_ROW_COUNT):
        candidate = Header(source, matcher.match_row(source.cells))
        if matcher.is_header(candidate.columns):
            return candidate
        candidates.append(candidate)
    return max(candidates, key=lambda candidate: len(candidate.columns))


def _read_data_rows(
    source_rows: Iterator[SourceRow], header: Header, matcher: ColumnMatcher, table: Table
) -> None:
    is_header_checked = False
    for source in source_rows:
        if matches := matcher.match_later_header(source.cells):
            # A second table on the sheet, or the header repeated on each printed page.
            header, is_header_checked = Header(source, matches), False
            continue
        if not is_header_checked:
            _check_header(header, table)
            is_header_checked = True
        if any(source.cells[len(header.source.cells) :]):
            raise SpreadsheetError(
                f"Row {source.number} has more cells than the header row. Put quotation marks "
                "around any value that contains a comma, or save the file as .xlsx."
            )
        values = {
            column.key: source.cells[index] if index < len(source.cells) else ""
            for index, column in header.columns.items()
        }
        has_only_serial_number = not any(values.values()) and "".join(source.cells).isdigit()
        if not has_only_serial_number:
            table.add_row(Row(source.sheet_name, source.number, values))


def _check_header(header: Header, table: Table) -> None:
    """Refuses two headings for one column, and adds a notice for unknown headings."""
    headings_by_key: dict[str, str] = {}
    unknown_headings = []
    for index, heading in enumerate(header.source.cells):
        column = header.columns.get(index)
        if column and column.key in headings_by_key:
            raise SpreadsheetError(
                f"The columns {quote_text(headings_by_key[column.key])} and {quote_text(heading)} "
                f"both mean {quote_text(column.label)}. Remove or rename one of them."
            )
        if column:
            headings_by_key[column.key] = heading
        elif get_match_key(heading) not in SERIAL_NUMBER_HEADINGS:
            unknown_headings.append(quote_text(heading))
    if unknown_headings:
        table.add_notice(f"Columns not used: {', '.join(unknown_headings)}.")


def _describe_empty_table(headers: list[Header], matcher: ColumnMatcher) -> str:
    if not headers:
        return "This file is empty."
    if any(matcher.is_header(header.columns) for header in headers):
        return "This file has no rows below its header."
    return matcher.describe_missing_header(max((header.columns for header in headers), key=len))
