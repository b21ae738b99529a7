"""Writes XLSX workbooks in which users' text stays text."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from io import BytesIO

from django.utils import timezone
from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

FORMULA_PREFIXES = ("=", "+", "-", "@")
NON_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")
DEFAULT_COLUMN_WIDTH = 20

CellValue = str | int | float | date | datetime | None


@dataclass(frozen=True)
class Sheet:
    """One worksheet. `rows` is consumed once; `column_widths` are in characters."""

    name: str
    header: Sequence[str]
    rows: Iterable[Sequence[CellValue]]
    column_widths: Sequence[int] = ()


def write_workbook(sheets: Iterable[Sheet]) -> bytes:
    """Returns an XLSX file with a frozen header row on each sheet."""
    workbook = Workbook(write_only=True)
    for sheet in sheets:
        worksheet = workbook.create_sheet(sheet.name)
        worksheet.freeze_panes = "A2"
        widths = sheet.column_widths or [DEFAULT_COLUMN_WIDTH] * len(sheet.header)
        for column_number, width in enumerate(widths, start=1):
            worksheet.column_dimensions[get_column_letter(column_number)].width = width
        worksheet.append([_create_header_cell(worksheet, label) for label in sheet.header])
        for row in sheet.rows:
            worksheet.append([_create_cell(worksheet, value) for value in row])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _create_header_cell(worksheet: Worksheet, label: str) -> Cell:
    cell = _create_text_cell(worksheet, label)
    cell.font = Font(bold=True, color="FFFFFF")
    cell.fill = PatternFill("solid", fgColor="0C2C66")
    return cell


def _create_cell(worksheet: Worksheet, value: CellValue) -> Cell:
    if isinstance(value, str):
        return _create_text_cell(worksheet, value)
    cell = WriteOnlyCell(worksheet)
    if isinstance(value, datetime):
        # XLSX stores no UTC offset, so the cell holds the time in settings.TIME_ZONE.
        value = timezone.make_naive(value) if timezone.is_aware(value) else value
        cell.number_format = "d mmm yyyy hh:mm"
    elif isinstance(value, date):
        cell.number_format = "d mmm yyyy"
    cell.value = value
    return cell


def _create_text_cell(worksheet: Worksheet, text: str) -> Cell:
    cell = WriteOnlyCell(worksheet, NON_XML_CHARACTERS.sub(" ", text))
    # openpyxl infers a formula from "=..." and an error value from "#N/A".
    cell.data_type = "s"
    if text.startswith(FORMULA_PREFIXES):
        # Without the prefix, Excel converts the text to a formula when the cell is edited.
        cell.quotePrefix = True
    return cell
