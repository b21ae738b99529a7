"""Compares competency progress with an even spread of the required counts over the course."""

import math
from dataclasses import dataclass
from fractions import Fraction
from uuid import UUID

from django.db import models

from countersign.accounts.models import ResidentProfile
from countersign.core.dates import count_days, get_today
from countersign.logbook.selectors.progress import ItemProgress, summarize_progress

TOLERANCE_PERCENT = 10
MAX_LAGGING_ITEMS = 5


class PaceStatus(models.TextChoices):
    AHEAD = "ahead"
    ON_TRACK = "on_track", "On track"
    BEHIND = "behind"


@dataclass(frozen=True)
class LaggingItem:
    competency_id: UUID
    title: str
    required_count: int
    expected_count: int
    achieved_count: int

    @property
    def shortfall(self) -> int:
        return self.expected_count - self.achieved_count


@dataclass(frozen=True)
class Pace:
    elapsed_percent: int
    achieved_percent: int
    lagging_items: list[LaggingItem]

    @property
    def status(self) -> PaceStatus:
        # Once the course is over, no time is left to make up a small gap.
        tolerance = TOLERANCE_PERCENT if self.elapsed_percent < 100 else 0
        lead_percent = self.achieved_percent - self.elapsed_percent
        if abs(lead_percent) <= tolerance:
            return PaceStatus.ON_TRACK
        return PaceStatus.AHEAD if lead_percent > 0 else PaceStatus.BEHIND


def get_elapsed_share(resident: ResidentProfile) -> Fraction:
    course_days = count_days(resident.admission_date, resident.course_end_date)
    elapsed_days = (get_today() - resident.admission_date).days
    return Fraction(min(max(elapsed_days, 0), course_days), course_days)


def compare_item(progress: ItemProgress, elapsed_share: Fraction) -> LaggingItem:
    total = summarize_progress([progress])
    return LaggingItem(
        competency_id=progress.item.id,
        title=progress.item.title,
        required_count=total.required,
        expected_count=round(total.required * elapsed_share),
        achieved_count=total.achieved,
    )


def calculate_pace(resident: ResidentProfile, module: list[ItemProgress]) -> Pace | None:
    """Returns None when `module` requires nothing."""
    summary = summarize_progress(module)
    if not summary.required:
        return None
    elapsed_share = get_elapsed_share(resident)
    items = [compare_item(progress, elapsed_share) for progress in module]
    items.sort(key=lambda item: item.shortfall, reverse=True)
    return Pace(
        elapsed_percent=math.floor(100 * elapsed_share),
        achieved_percent=summary.percent,
        lagging_items=[item for item in items[:MAX_LAGGING_ITEMS] if item.shortfall > 0],
    )
