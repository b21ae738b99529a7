from countersign.administration.modules.columns import MODULE_COLUMNS, TITLE, format_value
from countersign.administration.modules.selectors import Module
from countersign.core.spreadsheets.writer import Sheet, write_workbook


def export_module(module: Module) -> bytes:
    """Returns an XLSX file that the file import accepts."""
    sheet = Sheet(
        name="Module",
        header=[column.label for column in MODULE_COLUMNS],
        rows=(
            [format_value(column, getattr(item, column.key)) for column in MODULE_COLUMNS]
            for item in module.get_items()
        ),
        column_widths=[60 if column is TITLE else 14 for column in MODULE_COLUMNS],
    )
    return write_workbook([sheet])
