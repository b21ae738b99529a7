"""Loads the bundled curriculum dataset into the database."""

import csv
from pathlib import Path
from uuid import UUID

from countersign.curriculum.models import CompetencyItem, Specialty

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def load_specialties() -> None:
    specialties = [Specialty(**row) for row in read_rows("specialties.csv")]
    Specialty.objects.bulk_create(specialties, ignore_conflicts=True)


def import_curriculum_module(college_id: UUID, specialty: Specialty) -> None:
    """Adds the dataset's items for `specialty` that the college's module lacks."""
    specialty_rows = [
        row
        for row in read_rows("competencies.csv")
        if (row.pop("specialty"), row.pop("degree")) == (specialty.name, specialty.degree)
    ]
    items = [
        CompetencyItem(college_id=college_id, specialty=specialty, **row)
        for row in specialty_rows + read_rows("common_competencies.csv")
    ]
    CompetencyItem.objects.bulk_create(items, ignore_conflicts=True)
