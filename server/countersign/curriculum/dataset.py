"""Reads the bundled curriculum dataset and loads it into the database."""

import csv
from functools import cache
from pathlib import Path
from uuid import UUID

from countersign.curriculum.models import (
    COUNT_FIELDS,
    CompetencyItem,
    DeletedCompetencyCode,
    ItemOrigin,
    Specialty,
)

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def read_rows(file_name: str) -> tuple[dict[str, str], ...]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return tuple(csv.DictReader(file))


def load_specialties() -> None:
    """Adds the missing courses."""
    specialties = [Specialty(**row) for row in read_rows("specialties.csv")]
    Specialty.objects.bulk_create(specialties, ignore_conflicts=True)


def build_dataset_items(college_id: UUID, specialty: Specialty) -> list[CompetencyItem]:
    """Returns the dataset's module for `specialty` as unsaved items."""
    specialty_rows = [
        row
        for row in read_rows("competencies.csv")
        if (row["specialty"], row["degree"]) == (specialty.name, specialty.degree)
    ]
    return [
        CompetencyItem(
            college_id=college_id,
            specialty=specialty,
            origin=ItemOrigin.DATASET,
            code=row["code"],
            title=row["title"],
            category=row["category"],
            count_source=row["count_source"],
            **{name: int(row[name]) for name in COUNT_FIELDS},
        )
        for row in (*specialty_rows, *read_rows("common_competencies.csv"))
    ]


def get_deleted_codes(college_id: UUID, specialty: Specialty) -> set[str]:
    deleted_codes = DeletedCompetencyCode.objects.filter(college_id=college_id, specialty=specialty)
    return set(deleted_codes.values_list("code", flat=True))


def import_curriculum_module(college_id: UUID, specialty: Specialty) -> None:
    """Adds the dataset's items for `specialty` that the college neither has nor has deleted."""
    stored_items = CompetencyItem.objects.filter(college_id=college_id, specialty=specialty)
    used_codes = {
        *stored_items.values_list("code", flat=True),
        *get_deleted_codes(college_id, specialty),
    }
    items = build_dataset_items(college_id, specialty)
    CompetencyItem.objects.bulk_create(
        (item for item in items if item.code not in used_codes), ignore_conflicts=True
    )
