"""Writes XLSX workbooks in which users' text stays text."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from io import BytesIO

from django.utils import timezone
from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

FORMULA_PREFIXES = ("=", "+", "-", "@")
NON_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")
DEFAULT_COLUMN_WIDTH = 20
FORMAT_PROPERTIES: dict[str, dict[str, str | bool]] = {
    "header": {"bold": True, "font_color": "#FFFFFF", "bg_color": "#0C2C66"},
    "date": {"num_format": "d mmm yyyy"},
    "timestamp": {"num_format": "d mmm yyyy hh:mm"},
    # Without the prefix, Excel converts the text to a formula when the cell is edited.
    "quoted_text": {"quote_prefix": True},
}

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
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        formats = {name: workbook.add_format(values) for name, values in FORMAT_PROPERTIES.items()}
        for sheet in sheets:
            _write_sheet(workbook.add_worksheet(sheet.name), sheet, formats)
    return output.getvalue()


def _write_sheet(worksheet: Worksheet, sheet: Sheet, formats: dict[str, Format]) -> None:
    worksheet.freeze_panes(1, 0)
    widths = sheet.column_widths or [DEFAULT_COLUMN_WIDTH] * len(sheet.header)
    for column_index, width in enumerate(widths):
        worksheet.set_column(column_index, column_index, width)
    for column_index, label in enumerate(sheet.header):
        worksheet.write_string(0, column_index, label, formats["header"])
    for row_index, row in enumerate(sheet.rows, start=1):
        for column_index, value in enumerate(row):
            _write_cell(worksheet, (row_index, column_index), value, formats)


def _write_cell(
    worksheet: Worksheet, position: tuple[int, int], value: CellValue, formats: dict[str, Format]
) -> None:
    """Avoids `Worksheet.write`, which infers a formula or a link from a text."""
    match value:
        case None | "":
            pass
        case str():
            text_format = formats["quoted_text"] if value.startswith(FORMULA_PREFIXES) else None
            worksheet.write_string(*position, NON_XML_CHARACTERS.sub(" ", value), text_format)
        case datetime():
            # XLSX stores no UTC offset, so the cell holds the time in settings.TIME_ZONE.
            local_time = value.astimezone(timezone.get_default_timezone()).replace(tzinfo=None)
            worksheet.write_datetime(*position, local_time, formats["timestamp"])
        case date():
            worksheet.write_datetime(*position, datetime.combine(value, time()), formats["date"])
        case _:
            worksheet.write_number(*position, value)
