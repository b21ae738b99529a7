from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.db.models import QuerySet

from countersign.accounts.models import User
from countersign.accounts.selectors import get_visible_resident_ids
from countersign.core.dates import count_days, get_today
from countersign.postings.models import DrpPosting, PeriodType

DRP_MONTHS = 3
DRP_DAYS = 90


@dataclass(frozen=True)
class DrpProgress:
    completed_days: int
    required_days: int


def get_periods(
    model: type[PeriodType], user: User, resident_id: UUID | None = None
) -> QuerySet[PeriodType]:
    """Returns the rows of `model` that `user` may read, latest first."""
    periods = model.objects.filter(resident_id__any=get_visible_resident_ids(user, resident_id))
    return periods.order_by("-start_date", "-id")


def summarize_postings(postings: list[DrpPosting]) -> DrpProgress:
    """`postings` belong to one resident and are ordered by `start_date`."""
    if not postings:
        return DrpProgress(completed_days=0, required_days=DRP_DAYS)
    today = get_today()
    completed_days = sum(
        count_days(posting.start_date, min(posting.end_date, today))
        for posting in postings
        if posting.start_date <= today
    )
    # Three calendar months that include February can be as short as 89 days.
    start_date = postings[0].start_date
    calendar_days = (start_date + relativedelta(months=DRP_MONTHS) - start_date).days
    return DrpProgress(completed_days, required_days=min(calendar_days, DRP_DAYS))


def get_drp_progress(resident_ids: Iterable[UUID]) -> dict[UUID, DrpProgress]:
    """Counts each resident's DRP days up to and including today, in one query."""
    postings: dict[UUID, list[DrpPosting]] = {resident_id: [] for resident_id in resident_ids}
    for posting in DrpPosting.objects.filter(resident_id__any=postings).order_by("start_date"):
        postings[posting.resident_id].append(posting)
    return {resident_id: summarize_postings(rows) for resident_id, rows in postings.items()}
