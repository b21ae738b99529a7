"""A resident's writes to their own DRP postings, rotations and leave."""

from typing import Any
from uuid import UUID

from django.db import IntegrityError

from countersign.accounts.course import check_not_before_admission
from countersign.accounts.models import User
from countersign.accounts.selectors import get_visible_resident
from countersign.core.dates import format_date
from countersign.core.errors import ConflictError, RuleError
from countersign.core.locks import acquire_locks
from countersign.postings.models import DrpPosting, PeriodType, Rotation, RotationKind

MAX_PERIOD_COUNT = 200


def create_period(model: type[PeriodType], user: User, **content: Any) -> PeriodType:
    # The lock makes the overlap check see a concurrent write, so that it can name that posting.
    acquire_locks([user.id])
    if model.objects.filter(resident_id=user.id).count() >= MAX_PERIOD_COUNT:
        raise RuleError(f"This list holds at most {MAX_PERIOD_COUNT} items. Delete one first.")
    period = model(resident=get_visible_resident(user), **content)
    check_period(period)
    try:
        period.save(force_insert=True)
    except IntegrityError as error:
        raise ConflictError("This is already saved.", code="duplicate_id") from error
    return period


def update_period(
    model: type[PeriodType],
    user: User,
    period_id: UUID,
    *,
    revision: int | None = None,
    **content: Any,
) -> PeriodType:
    period = lock_period(model, user, period_id, revision)
    for name, value in content.items():
        setattr(period, name, value)
    check_period(period)
    period.revision += 1
    period.save()
    return period


def delete_period(
    model: type[PeriodType], user: User, period_id: UUID, *, revision: int | None = None
) -> None:
    lock_period(model, user, period_id, revision).delete()


def lock_period(
    model: type[PeriodType], user: User, period_id: UUID, revision: int | None
) -> PeriodType:
    """Returns a row of `user`. A given `revision` must be the current one."""
    acquire_locks([user.id])
    period = model.objects.get(id=period_id, resident_id=user.id)
    if revision is not None and revision != period.revision:
        raise ConflictError("This was changed on another device.", code="stale_revision")
    return period


def check_period(period: DrpPosting | Rotation) -> None:
    if period.end_date < period.start_date:
        raise RuleError("The end date can’t be before the start date.", field="end_date")
    check_not_before_admission(period.resident, period.start_date, field="start_date")
    if isinstance(period, DrpPosting):
        check_overlap(period)
    elif period.kind == RotationKind.ROTATION and not period.unit:
        raise RuleError("Enter the unit.", field="unit")


def check_overlap(posting: DrpPosting) -> None:
    overlapping_postings = DrpPosting.objects.filter(
        resident_id=posting.resident_id,
        start_date__lte=posting.end_date,
        end_date__gte=posting.start_date,
    )
    if other := overlapping_postings.exclude(id=posting.id).order_by("start_date").first():
        raise RuleError(
            f"These dates overlap your posting at {other.facility}, "
            f"{format_date(other.start_date)} to {format_date(other.end_date)}.",
            code="posting_overlap",
            field="start_date" if other.start_date <= posting.start_date else "end_date",
        )
