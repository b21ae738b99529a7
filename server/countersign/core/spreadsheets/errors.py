UNSUPPORTED_FILE_MESSAGE = (
    "This file is not a readable Excel workbook or CSV file. "
    "Open it in your spreadsheet program and save it as .xlsx or .csv."
)


class SpreadsheetError(Exception):
    """The file as a whole cannot be read. The message is shown to the user and names the fix."""


class CellError(Exception):
    """One value cannot be read. The message is shown to the user beside its row."""
