"""The columns of a module's spreadsheet. Each key is a field of CompetencyItem."""

from typing import Any

from countersign.core.spreadsheets.columns import Column
from countersign.curriculum.models import CompetencyItem

CODE = Column("code", "Code", ("Item code", "Competency code", "Competency no"))
TITLE = Column(
    "title",
    "Title",
    (
        "Item",
        "Name",
        "Competency",
        "Competencies",
        "Procedure",
        "Procedures",
        "Procedure name",
        "Name of procedure",
        "Name of the procedure",
        "Skill",
    ),
    is_required=True,
)
CATEGORY = Column("category", "Category", ("Type",))
COUNT_COLUMNS = (
    Column("required_observed", "Observed", ("Observe", "No. observed", "O")),
    Column("required_assisted", "Assisted", ("Assist", "No. assisted", "A")),
    Column("required_performed", "Performed", ("Perform", "No. performed", "P")),
    Column("required_sessions", "Sessions", ("Session", "No. of sessions")),
)
ACTIVE = Column("is_active", "Active", ("Status",))
# Exported for information. An import derives the source from the counts.
COUNT_SOURCE = Column("count_source", "Count source")

EDITABLE_COLUMNS = (TITLE, CATEGORY, *COUNT_COLUMNS, ACTIVE)
MODULE_COLUMNS = (CODE, *EDITABLE_COLUMNS, COUNT_SOURCE)
EDITABLE_FIELDS = [column.key for column in EDITABLE_COLUMNS]


def format_value(column: Column, value: str | int) -> str | int:
    if column is ACTIVE:
        return "Yes" if value else "No"
    return str(value).capitalize() if column in (CATEGORY, COUNT_SOURCE) else value


def describe_differences(item: CompetencyItem, values: dict[str, Any]) -> list[str]:
    """Returns text such as "Performed: 1 → 10" for each of `values` that differs from `item`."""
    return [
        f"{column.label}: {format_value(column, getattr(item, column.key))}"
        f" → {format_value(column, values[column.key])}"
        for column in EDITABLE_COLUMNS
        if column.key in values and values[column.key] != getattr(item, column.key)
    ]


def describe_requirements(item: CompetencyItem) -> str:
    counts = {column.label.lower(): getattr(item, column.key) for column in COUNT_COLUMNS}
    requirements = ", ".join(f"{label} {count}" for label, count in counts.items() if count)
    details = [item.code, item.get_category_display(), requirements.capitalize()]
    return " · ".join(details if item.is_active else [*details, "Inactive"])
