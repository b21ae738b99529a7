"""Rules that the item form and the file import share."""

from collections.abc import Iterator
from itertools import count

from countersign.administration.modules.selectors import Module
from countersign.curriculum.dataset import build_dataset_items, get_deleted_codes
from countersign.curriculum.models import COUNT_FIELDS, CompetencyItem, CountSource

NO_COUNT_MESSAGE = "Set at least one required count above zero."
COLLEGE_CODE_PREFIX = "COL"


def get_counts(item: CompetencyItem) -> list[int]:
    return [getattr(item, name) for name in COUNT_FIELDS]


def get_dataset_items_by_code(module: Module) -> dict[str, CompetencyItem]:
    return {item.code: item for item in build_dataset_items(module.college_id, module.specialty)}


def get_count_source(item: CompetencyItem, dataset_items: dict[str, CompetencyItem]) -> str:
    """An item has the dataset's source exactly while it has the dataset's counts."""
    dataset_item = dataset_items.get(item.code)
    if dataset_item and get_counts(dataset_item) == get_counts(item):
        return dataset_item.count_source
    return CountSource.COLLEGE


def generate_unused_codes(module: Module, used_codes: set[str]) -> Iterator[str]:
    """Also skips deleted codes, which an earlier export may still contain."""
    reserved_codes = used_codes | get_deleted_codes(module.college_id, module.specialty)
    codes = (f"{COLLEGE_CODE_PREFIX}-{number:03}" for number in count(1))
    return (code for code in codes if code not in reserved_codes)
