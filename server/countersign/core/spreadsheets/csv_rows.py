import csv
from collections.abc import Iterator
from io import StringIO
from itertools import islice

from charset_normalizer import from_bytes

from countersign.core.spreadsheets.columns import ColumnMatcher
from countersign.core.spreadsheets.errors import UNSUPPORTED_FILE_MESSAGE, SpreadsheetError
from countersign.core.spreadsheets.limits import MAX_COLUMN_COUNT, MAX_TITLE_ROW_COUNT
from countersign.core.spreadsheets.source_rows import SourceRow
from countersign.core.spreadsheets.text import clean_text

DELIMITERS = ",;\t|"
# What Excel saves on Windows in India. Unrestricted, a short file is often matched to a Central
# European code page, which changes accented letters.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def read_csv_rows(content: bytes, matcher: ColumnMatcher) -> Iterator[SourceRow]:
    decoded = from_bytes(content, cp_isolation=ENCODINGS, threshold=1.0).best()
    if decoded is None:
        raise SpreadsheetError(UNSUPPORTED_FILE_MESSAGE)
    text = str(decoded)
    records = csv.reader(
        StringIO(text, newline=""),
        delimiter=_select_delimiter(text, matcher),
        skipinitialspace=True,
        # Otherwise an unclosed quotation mark merges all later rows into one cell.
        strict=True,
    )
    row_number = 0
    try:
        for row_number, record in enumerate(records, start=1):
            if not "".join(record).strip():
                continue
            cells = [clean_text(value) for value in record[:MAX_COLUMN_COUNT]]
            if any(cells):
                yield SourceRow(sheet_name="", number=row_number, cells=cells)
    except csv.Error as error:
        raise SpreadsheetError(
            f"Row {row_number + 1} cannot be read. Check it for a stray quotation mark, "
            "or save the file from Excel as .xlsx."
        ) from error


def _select_delimiter(text: str, matcher: ColumnMatcher) -> str:
    """Returns the delimiter that splits one of the first lines into the most known headings."""
    non_empty_lines = (
        line for line in StringIO(text, newline=None) if line.strip(f"{DELIMITERS} \n")
    )
    first_lines = list(islice(non_empty_lines, MAX_TITLE_ROW_COUNT))

    def count_headings(delimiter: str) -> int:
        rows = (line.split(delimiter, MAX_COLUMN_COUNT) for line in first_lines)
        return max((len(matcher.match_row(row)) for row in rows), default=0)

    delimiter = max(DELIMITERS, key=count_headings)
    if first_lines and count_headings(delimiter) == 0:
        raise SpreadsheetError(matcher.describe_missing_header({}))
    return delimiter
