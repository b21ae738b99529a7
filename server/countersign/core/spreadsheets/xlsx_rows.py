import zlib
from collections.abc import Iterator
from contextlib import closing
from datetime import date
from io import BytesIO
from xml.etree.ElementTree import ParseError
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile

from openpyxl import load_workbook

from countersign.core.spreadsheets import limits
from countersign.core.spreadsheets.errors import UNSUPPORTED_FILE_MESSAGE, SpreadsheetError
from countersign.core.spreadsheets.source_rows import SourceRow
from countersign.core.spreadsheets.text import clean_text

# zipfile and openpyxl have no common exception type for a malformed file.
MALFORMED_FILE_ERRORS = (
    ArithmeticError,
    AttributeError,
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    ParseError,
    RuntimeError,
    TypeError,
    ValueError,
    zlib.error,
)
TOO_LARGE_MESSAGE = (
    f"This workbook is too large to import. Copy at most {limits.MAX_ROW_COUNT:,} rows "
    "into a new workbook and import that."
)


def read_xlsx_rows(content: bytes) -> Iterator[SourceRow]:
    try:
        yield from _read_workbook(_expand_archive(content))
    except MALFORMED_FILE_ERRORS as error:
        raise SpreadsheetError(UNSUPPORTED_FILE_MESSAGE) from error


def _expand_archive(content: bytes) -> BytesIO:
    """Returns an uncompressed copy of the archive, so that openpyxl parses only measured data."""
    output = BytesIO()
    cell_element_count = other_element_count = 0
    with ZipFile(BytesIO(content)) as source, ZipFile(output, "w") as copy:
        parts = source.infolist()
        expanded_bytes = sum(part.file_size for part in parts)
        if len(parts) > limits.MAX_PART_COUNT or expanded_bytes > limits.MAX_EXPANDED_BYTES:
            raise SpreadsheetError(TOO_LARGE_MESSAGE)
        for part in parts:
            if part.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
                raise SpreadsheetError(UNSUPPORTED_FILE_MESSAGE)
            with source.open(part) as stream:
                # The size argument bounds decompression even if `file_size` is understated.
                data = stream.read(part.file_size)
            if "worksheets/" in part.filename or "sharedStrings" in part.filename:
                cell_element_count += _count_xml_elements(data)
            else:
                other_element_count += _count_xml_elements(data)
            copy.writestr(part.filename, data)
    if (
        cell_element_count > limits.MAX_CELL_ELEMENT_COUNT
        or other_element_count > limits.MAX_OTHER_ELEMENT_COUNT
    ):
        raise SpreadsheetError(TOO_LARGE_MESSAGE)
    return output


def _count_xml_elements(data: bytes) -> int:
    return data.count(b"<") - data.count(b"</")


def _read_workbook(archive: BytesIO) -> Iterator[SourceRow]:
    scanned_row_count = 0
    workbook = load_workbook(archive, read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        for worksheet in workbook.worksheets:
            # Some programs store wrong dimensions, which would cut off rows.
            worksheet.reset_dimensions()
            is_hidden = worksheet.sheet_state != "visible"
            records = worksheet.iter_rows(max_col=limits.MAX_COLUMN_COUNT, values_only=True)
            for row_number, record in enumerate(records, start=1):
                scanned_row_count += 1
                if scanned_row_count > limits.MAX_SCANNED_ROW_COUNT:
                    raise SpreadsheetError(TOO_LARGE_MESSAGE)
                if record.count(None) == len(record):
                    continue
                cells = [_format_value(value) for value in record]
                if any(cells):
                    yield SourceRow(clean_text(worksheet.title), row_number, cells, is_hidden)


def _format_value(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, date):
        return value.strftime("%Y-%m-%d")
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return clean_text(str(value))
