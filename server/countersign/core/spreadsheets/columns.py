"""Matches the headings in a file to the columns that an importer expects."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from countersign.core.spreadsheets.text import get_match_key, quote_text

# A hint after a heading, as in "Admission date (dd/mm/yyyy)".
HEADING_HINT = re.compile(r"\([^()]*\)\s*$")
MAX_HEADING_LENGTH = 80
MIN_LATER_HEADING_COUNT = 3


@dataclass(frozen=True)
class Column:
    """`label` is the heading that templates use; `aliases` are other accepted headings."""

    key: str
    label: str
    aliases: tuple[str, ...] = ()
    is_required: bool = False


class ColumnMatcher:
    def __init__(self, columns: Sequence[Column]) -> None:
        self.required_columns = [column for column in columns if column.is_required]
        self.optional_columns = [column for column in columns if not column.is_required]
        self._columns_by_match_key = {
            get_match_key(heading): column
            for column in columns
            for heading in (column.key, column.label, *column.aliases)
        }

    def match_row(self, cells: Sequence[str]) -> dict[int, Column]:
        """Returns the columns that `cells` name, by cell index."""
        matches = ((index, self._match_heading(cell)) for index, cell in enumerate(cells) if cell)
        return {index: column for index, column in matches if column}

    def get_missing_columns(self, matches: dict[int, Column]) -> list[Column]:
        return [column for column in self.required_columns if column not in matches.values()]

    def is_header(self, matches: dict[int, Column]) -> bool:
        """One heading alone may be a title, such as "Procedures"."""
        return len(set(matches.values())) > 1 and not self.get_missing_columns(matches)

    def match_later_header(self, cells: Sequence[str]) -> dict[int, Column] | None:
        """Returns the columns of a header among data rows, whose values may equal two headings."""
        if any(cell.isdigit() for cell in cells):
            return None
        matches = self.match_row(cells)
        required_count = min(MIN_LATER_HEADING_COUNT, sum(cell != "" for cell in cells))
        return matches if self.is_header(matches) and len(matches) >= required_count else None

    def describe_missing_header(self, closest_matches: dict[int, Column]) -> str:
        """Returns the message for a sheet whose best header candidate is `closest_matches`."""
        missing_columns = self.get_missing_columns(closest_matches)
        if not missing_columns:
            headings = ", ".join(quote_text(column.label) for column in self.optional_columns)
            return f"The header row needs at least one of the columns {headings}."
        headings = " and ".join(quote_text(column.label) for column in missing_columns)
        if closest_matches:
            noun = "columns" if len(missing_columns) > 1 else "column"
            return f"The header row needs the {noun} {headings}."
        return f"No header row was found. Use an .xlsx or .csv file with a row headed {headings}."

    def _match_heading(self, heading: str) -> Column | None:
        if len(heading) > MAX_HEADING_LENGTH:
            return None
        column = self._columns_by_match_key.get(get_match_key(heading))
        if column is None and HEADING_HINT.search(heading):
            return self._columns_by_match_key.get(get_match_key(HEADING_HINT.sub("", heading)))
        return column
