"""What an import does with each row. A preview and its confirmation return the same report."""

from dataclasses import dataclass, field

from django.db import models

from countersign.core.spreadsheets.reader import Row


class ImportOutcome(models.TextChoices):
    ADDED = "added"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    # The stored record differs from the row and is not overwritten.
    KEPT = "kept"
    ERROR = "error"


@dataclass
class RowResult:
    location: str
    title: str
    detail: str
    outcome: ImportOutcome
    messages: list[str] = field(default_factory=list)


@dataclass
class ImportReport:
    rows: list[RowResult] = field(default_factory=list)
    notices: list[str] = field(default_factory=list)
    new_departments: list[str] = field(default_factory=list)
    new_courses: list[str] = field(default_factory=list)

    def count_rows(self, outcome: ImportOutcome) -> int:
        return sum(row.outcome == outcome for row in self.rows)

    def describe_changes(self) -> str:
        """Returns text such as "3 added, 1 updated", or an empty string if nothing changes."""
        outcomes = (ImportOutcome.ADDED, ImportOutcome.UPDATED)
        counts = {outcome: self.count_rows(outcome) for outcome in outcomes}
        return ", ".join(f"{count} {outcome}" for outcome, count in counts.items() if count)


def describe_location(row: Row) -> str:
    return f"Row {row.number} of {row.sheet_name}" if row.sheet_name else f"Row {row.number}"
