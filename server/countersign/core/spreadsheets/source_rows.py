from dataclasses import dataclass


@dataclass(frozen=True)
class SourceRow:
    """A non-empty row of either file format. `sheet_name` is empty for CSV."""

    sheet_name: str
    number: int
    cells: list[str]
    is_sheet_hidden: bool = False
