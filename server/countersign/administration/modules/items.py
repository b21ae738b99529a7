from typing import Any
from uuid import UUID

from countersign.accounts.models import User
from countersign.administration.admin_log import record_admin_action
from countersign.administration.locks import lock_college
from countersign.administration.modules import item_rules
from countersign.administration.modules.columns import describe_differences
from countersign.administration.modules.selectors import Module, get_linked_item_ids
from countersign.core.errors import RuleError
from countersign.core.spreadsheets.text import get_match_key
from countersign.curriculum.models import CompetencyItem, DeletedCompetencyCode, ItemOrigin


def create_item(admin: User, module: Module, *, code: str = "", **values: Any) -> CompetencyItem:
    lock_college(admin)
    used_codes = set(module.get_items().values_list("code", flat=True))
    if code in used_codes:
        raise RuleError("Another item of this module has this code.", field="code")
    item = CompetencyItem(
        college_id=module.college_id,
        specialty=module.specialty,
        code=code or next(item_rules.generate_unused_codes(module, used_codes)),
        **values,
    )
    save_item(module, item)
    record_admin_action(admin, f"Added {describe_item(module, item)}")
    return item


def update_item(admin: User, module: Module, item_id: UUID, **values: Any) -> CompetencyItem:
    lock_college(admin)
    item = module.get_items().get(id=item_id)
    differences = describe_differences(item, values)
    if differences:
        for name, value in values.items():
            setattr(item, name, value)
        save_item(module, item)
        record_admin_action(
            admin, f"Changed {describe_item(module, item)}. {'; '.join(differences)}"
        )
    return item


def delete_item(admin: User, module: Module, item_id: UUID) -> None:
    lock_college(admin)
    item = module.get_items().get(id=item_id)
    if item.id in get_linked_item_ids(module):
        message = "Residents have linked entries to this item. Deactivate it instead."
        raise RuleError(message, code="item_has_entries")
    item.delete()
    DeletedCompetencyCode.objects.get_or_create(
        college_id=module.college_id, specialty=module.specialty, code=item.code
    )
    record_admin_action(admin, f"Deleted {describe_item(module, item)}")


def save_item(module: Module, item: CompetencyItem) -> None:
    if not any(item_rules.get_counts(item)):
        raise RuleError(item_rules.NO_COUNT_MESSAGE, field="required_performed")
    other_titles = module.get_items().exclude(id=item.id).values_list("title", flat=True)
    if item.is_active and get_match_key(item.title) in map(get_match_key, other_titles):
        raise RuleError("Another item of this module has this title.", field="title")
    dataset_items = item_rules.get_dataset_items_by_code(module)
    item.count_source = item_rules.get_count_source(item, dataset_items)
    item.origin = ItemOrigin.FORM
    item.save()


def describe_item(module: Module, item: CompetencyItem) -> str:
    return f"{item.code} “{item.title}” in {module.specialty.display_name}"
