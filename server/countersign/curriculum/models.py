from django.db import models
from django.db.models import Q

from countersign.colleges.models import College, Department
from countersign.core.limits import MAX_TITLE_LENGTH
from countersign.core.models import BaseModel

STANDARD_COURSE_YEARS = 3
MAX_CODE_LENGTH = 40
COUNT_FIELDS = ("required_observed", "required_assisted", "required_performed", "required_sessions")


class Specialty(BaseModel):
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    degree = models.CharField(max_length=20)
    course_years = models.PositiveSmallIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["name", "degree", "course_years"], name="specialty_is_unique"
            )
        ]

    @property
    def display_name(self) -> str:
        # Two subjects have both a standard course and a longer one.
        suffix = (
            f" ({self.course_years} years)" if self.course_years > STANDARD_COURSE_YEARS else ""
        )
        return f"{self.degree} {self.name}{suffix}"


class DepartmentSpecialty(BaseModel):
    """A course that a department offers."""

    department = models.ForeignKey(Department, models.CASCADE, related_name="offerings")
    specialty = models.ForeignKey(Specialty, models.PROTECT, related_name="offerings")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["department", "specialty"], name="offering_is_unique")
        ]


class CompetencyCategory(models.TextChoices):
    KNOWLEDGE = "knowledge"
    SKILL = "skill"
    PROCEDURE = "procedure"
    DIAGNOSTIC = "diagnostic"


class CountSource(models.TextChoices):
    CURRICULUM = "curriculum"
    DEFAULT = "default"
    STARTER = "starter"
    COLLEGE = "college"


class ItemOrigin(models.TextChoices):
    """What last wrote an item. It decides which imports may overwrite the item."""

    DATASET = "dataset"
    FILE = "file"
    FORM = "form"


class CompetencyItem(BaseModel):
    """An item of a module. A module is the set of items with one `college` and `specialty`."""

    college = models.ForeignKey(College, models.PROTECT, related_name="+", db_index=False)
    specialty = models.ForeignKey(Specialty, models.PROTECT, related_name="competency_items")
    code = models.CharField(max_length=MAX_CODE_LENGTH)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    category = models.CharField(max_length=20, choices=CompetencyCategory)
    required_observed = models.PositiveSmallIntegerField(default=0)
    required_assisted = models.PositiveSmallIntegerField(default=0)
    required_performed = models.PositiveSmallIntegerField(default=0)
    required_sessions = models.PositiveSmallIntegerField(default=0)
    count_source = models.CharField(max_length=20, choices=CountSource)
    is_active = models.BooleanField(default=True)
    origin = models.CharField(max_length=20, choices=ItemOrigin, default=ItemOrigin.FORM)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["college", "specialty", "code"], name="competency_code_is_unique"
            ),
            models.CheckConstraint(
                condition=~Q(
                    required_observed=0,
                    required_assisted=0,
                    required_performed=0,
                    required_sessions=0,
                ),
                name="competency_has_required_count",
            ),
        ]


class DeletedCompetencyCode(BaseModel):
    """The code of an item that a college deleted, so that a dataset import does not restore it."""

    college = models.ForeignKey(College, models.PROTECT, related_name="+", db_index=False)
    specialty = models.ForeignKey(Specialty, models.PROTECT, related_name="+")
    code = models.CharField(max_length=MAX_CODE_LENGTH)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["college", "specialty", "code"], name="deleted_code_is_unique"
            )
        ]
