from copy import copy
from typing import Any

from countersign.administration.imports.reports import ImportOutcome, RowResult, describe_location
from countersign.administration.imports.row_parser import RowParser
from countersign.administration.modules import columns, item_rules
from countersign.administration.modules.file_rows import parse_item_values
from countersign.administration.modules.import_plan import ModuleImportPlan
from countersign.administration.modules.selectors import Module
from countersign.core.spreadsheets.reader import Table
from countersign.core.spreadsheets.text import get_match_key
from countersign.curriculum.models import CompetencyCategory, CompetencyItem, ItemOrigin

TOTAL_ROW_TITLES = {"total", "totals", "subtotal", "grandtotal"}


class ItemBuilder:
    """Builds the items of a file's rows. A row matches a stored item by code, else by title."""

    def __init__(self, module: Module, file_codes: set[str]) -> None:
        self.module = module
        self.stored_items = {item.code: item for item in module.get_items()}
        self.codes_by_title = {
            get_match_key(item.title): code for code, item in self.stored_items.items()
        }
        self.dataset_items = item_rules.get_dataset_items_by_code(module)
        self.new_codes = item_rules.generate_unused_codes(module, file_codes | {*self.stored_items})
        self.locations_by_code: dict[str, str] = {}

    def build_item(self, values: dict[str, Any]) -> CompetencyItem:
        code = values.get("code") or self.codes_by_title.get(get_match_key(values["title"]), "")
        item = copy(self.stored_items.get(code)) or CompetencyItem(
            college_id=self.module.college_id,
            specialty=self.module.specialty,
            code=code or next(self.new_codes),
        )
        for name, value in values.items():
            setattr(item, name, value)
        item.category = item.category or infer_category(item)
        item.count_source = item_rules.get_count_source(item, self.dataset_items)
        item.origin = ItemOrigin.FILE
        return item

    def find_error(self, item: CompetencyItem) -> str | None:
        title_key = get_match_key(item.title)
        stored = self.stored_items.get(item.code)
        has_new_title = stored is None or get_match_key(stored.title) != title_key
        if title_key in TOTAL_ROW_TITLES:
            return "This is a totals row, not an item."
        if item.code in self.locations_by_code:
            return f"{self.locations_by_code[item.code]} has the same item."
        if has_new_title and title_key in self.codes_by_title:
            return (
                f"Item {self.codes_by_title[title_key]} has this title. Use its code, or no code."
            )
        if not any(item_rules.get_counts(item)):
            return item_rules.NO_COUNT_MESSAGE
        return None

    def register_item(self, item: CompetencyItem, location: str) -> None:
        self.locations_by_code[item.code] = location
        self.codes_by_title[get_match_key(item.title)] = item.code


def infer_category(item: CompetencyItem) -> CompetencyCategory:
    has_only_sessions = item.required_sessions == sum(item_rules.get_counts(item))
    return CompetencyCategory.KNOWLEDGE if has_only_sessions else CompetencyCategory.PROCEDURE


def plan_file_import(module: Module, table: Table, *, replaces_edits: bool) -> ModuleImportPlan:
    plan = ModuleImportPlan(
        protected_origins=() if replaces_edits else (ItemOrigin.FORM,),
        log_description=f"Imported a file into {module.specialty.display_name}",
    )
    plan.report.notices = table.notices
    parsed_rows = [(parser, parse_item_values(parser)) for parser in map(RowParser, table.rows)]
    builder = ItemBuilder(module, {values.get("code", "") for _, values in parsed_rows})

    for parser, values in parsed_rows:
        location = describe_location(parser.row)
        if not parser.errors:
            item = builder.build_item(values)
            if error := builder.find_error(item):
                parser.errors.append(error)
            else:
                builder.register_item(item, location)
                plan.merge_item(item, builder.stored_items.get(item.code), location)
        if parser.errors:
            title, code = parser.get_text(columns.TITLE), parser.get_text(columns.CODE)
            result = RowResult(location, title, code, ImportOutcome.ERROR, parser.errors)
            plan.report.rows.append(result)
    return plan
