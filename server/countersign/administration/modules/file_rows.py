"""Parses one row of a module's spreadsheet."""

from typing import Any

from countersign.administration.imports.row_parser import RowParser, parse_keyword
from countersign.administration.modules import columns
from countersign.administration.modules.fields import ItemCodeField, RequiredCountField
from countersign.core.serializers import TitleField
from countersign.core.spreadsheets.values import parse_count
from countersign.curriculum.models import CompetencyCategory

CATEGORIES_BY_KEYWORD = {
    keyword: category
    for category in CompetencyCategory.values
    for keyword in (category, f"{category}s")
}
ACTIVE_BY_KEYWORD = {
    **dict.fromkeys(["yes", "y", "true", "1", "active"], True),
    **dict.fromkeys(["no", "n", "false", "0", "inactive"], False),
}


def parse_category(text: str) -> str:
    return parse_keyword(text, CATEGORIES_BY_KEYWORD, "Procedure, Diagnostic, Skill or Knowledge")


def parse_active(text: str) -> bool:
    return parse_keyword(text, ACTIVE_BY_KEYWORD, "Yes or No")


def parse_required_count(text: str) -> int:
    return int(RequiredCountField().run_validation(parse_count(text)))


def parse_item_values(parser: RowParser) -> dict[str, Any]:
    """Returns the fields that the row sets. An empty count is 0; a missing column sets nothing."""
    values: dict[str, Any] = {
        "code": parser.parse_optional(columns.CODE, ItemCodeField().run_validation),
        "title": parser.parse_required(columns.TITLE, TitleField().run_validation),
        "category": parser.parse_optional(columns.CATEGORY, parse_category),
        "is_active": parser.parse_optional(columns.ACTIVE, parse_active),
    }
    for column in columns.COUNT_COLUMNS:
        if parser.has_column(column):
            values[column.key] = parser.parse_optional(column, parse_required_count) or 0
    return {name: value for name, value in values.items() if value is not None}
