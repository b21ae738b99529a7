from typing import TypeVar

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateRangeField, RangeBoundary, RangeOperators
from django.db import models

from countersign.accounts.models import ResidentProfile
from countersign.core.dates import get_today
from countersign.core.limits import MAX_TITLE_LENGTH
from countersign.core.models import BaseModel


class DateRange(models.Func):
    function = "daterange"
    output_field = DateRangeField()


class PostingStatus(models.TextChoices):
    PLANNED = "planned"
    ONGOING = "ongoing"
    COMPLETED = "completed"


class Period(BaseModel):
    """A span of a resident's course. Both dates are inclusive."""

    start_date = models.DateField()
    end_date = models.DateField()
    notes = models.TextField(blank=True)
    revision = models.PositiveIntegerField(default=1, help_text="Increases with every change.")

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(
                condition=models.Q(end_date__gte=models.F("start_date")),
                name="%(class)s_dates_are_ordered",
            )
        ]

    @property
    def status(self) -> PostingStatus:
        today = get_today()
        if today < self.start_date:
            return PostingStatus.PLANNED
        return PostingStatus.ONGOING if today <= self.end_date else PostingStatus.COMPLETED


class DrpPosting(Period):
    """A posting of the District Residency Programme."""

    resident = models.ForeignKey(ResidentProfile, models.CASCADE, related_name="drp_postings")
    district = models.CharField(max_length=MAX_TITLE_LENGTH)
    facility = models.CharField(max_length=MAX_TITLE_LENGTH)
    supervisor_name = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)

    class Meta(Period.Meta):
        constraints = [
            *Period.Meta.constraints,
            ExclusionConstraint(
                name="drp_postings_do_not_overlap",
                expressions=[
                    ("resident", RangeOperators.EQUAL),
                    (
                        DateRange("start_date", "end_date", RangeBoundary(inclusive_upper=True)),
                        RangeOperators.OVERLAPS,
                    ),
                ],
            ),
        ]


class RotationKind(models.TextChoices):
    ROTATION = "rotation"
    LEAVE = "leave"


class Rotation(Period):
    """A rotation in a unit, or a period of leave."""

    resident = models.ForeignKey(ResidentProfile, models.CASCADE, related_name="rotations")
    kind = models.CharField(max_length=20, choices=RotationKind)
    unit = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)


PeriodType = TypeVar("PeriodType", DrpPosting, Rotation)
