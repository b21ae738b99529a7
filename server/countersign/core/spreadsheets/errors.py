from countersign.core.errors import RuleError
from countersign.core.spreadsheets.limits import MAX_FILE_MEGABYTES

FILE_TOO_LARGE_MESSAGE = (
    f"File exceeds {MAX_FILE_MEGABYTES} MB. Remove pictures and unused sheets, or split it."
)
UNSUPPORTED_FILE_MESSAGE = (
    "This file is not a readable Excel workbook or CSV file. "
    "Open it in your spreadsheet program and save it as .xlsx or .csv."
)


class SpreadsheetError(RuleError):
    """The file as a whole cannot be read. The message is shown to the user and names the fix."""

    def __init__(self, message: str) -> None:
        super().__init__(message, field="file")


class CellError(Exception):
    """One value cannot be read. The message is shown to the user beside its row."""
