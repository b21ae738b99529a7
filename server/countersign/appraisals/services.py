from typing import Any
from uuid import UUID

from django.utils import timezone

from countersign.accounts.models import ResidentProfile, User
from countersign.accounts.selectors import get_supervision, get_visible_resident
from countersign.appraisals.models import SCORE_FIELDS, Appraisal, AppraisalStatus
from countersign.appraisals.quarters import Quarter
from countersign.appraisals.selectors import get_begun_quarters, get_visible_appraisals
from countersign.core.dates import get_today
from countersign.core.errors import AccessDeniedError, ConflictError, RuleError
from countersign.core.locks import acquire_locks
from countersign.notifications.models import Notification, NotificationKind
from countersign.notifications.services import send_alerts


def create_appraisal(
    hod: User, *, resident_id: UUID, year: int, quarter: int, **content: Any
) -> Appraisal:
    resident = get_visible_resident(hod, resident_id)
    lock_headed_resident(hod, resident_id)
    if existing := resident.appraisals.filter(year=year, quarter=quarter).first():
        raise RuleError(
            f"{resident.user.full_name} already has a {existing.status} appraisal "
            f"for {existing.period.label}.",
            code="duplicate_appraisal",
            field="quarter",
        )
    return save_appraisal(hod, Appraisal(resident=resident, year=year, quarter=quarter, **content))


def update_appraisal(hod: User, appraisal_id: UUID, **content: Any) -> Appraisal:
    appraisal = get_visible_appraisals(hod).get(id=appraisal_id)
    lock_headed_resident(hod, appraisal.resident_id)
    appraisal.refresh_from_db()
    if appraisal.status == AppraisalStatus.SUBMITTED:
        raise ConflictError(
            "This appraisal has been submitted and can’t be changed.", code="appraisal_submitted"
        )
    for name, value in content.items():
        setattr(appraisal, name, value)
    return save_appraisal(hod, appraisal)


def lock_headed_resident(hod: User, resident_id: UUID) -> None:
    if not get_supervision(hod, resident_id).is_hod:
        raise AccessDeniedError("Only the head of department writes appraisals.")
    acquire_locks([resident_id])


def save_appraisal(hod: User, appraisal: Appraisal) -> Appraisal:
    """Makes `hod` the author, so that a successor signs the draft which they inherited."""
    check_quarter(appraisal.resident, appraisal.period)
    appraisal.hod, appraisal.hod_name = hod, hod.full_name
    appraisal.hod_designation = hod.designation
    is_submission = appraisal.status == AppraisalStatus.SUBMITTED
    if is_submission:
        check_scores(appraisal)
        appraisal.submitted_at = timezone.now()
    appraisal.save()
    if is_submission:
        send_alerts([build_submission_alert(appraisal)])
    return appraisal


def check_quarter(resident: ResidentProfile, quarter: Quarter) -> None:
    if quarter.start_date > get_today():
        raise RuleError(f"{quarter.label} hasn’t begun yet.", field="quarter")
    if quarter not in get_begun_quarters(resident):
        raise RuleError(
            f"{resident.user.full_name} hasn’t been on the course in {quarter.label}.",
            field="quarter",
        )


def check_scores(appraisal: Appraisal) -> None:
    for name in SCORE_FIELDS:
        if getattr(appraisal, name) is None:
            raise RuleError("Give all five scores before you submit.", field=name)


def build_submission_alert(appraisal: Appraisal) -> Notification:
    """Omits the scores and remarks, because a lock screen can show the alert."""
    return Notification(
        user_id=appraisal.resident_id,
        kind=NotificationKind.APPRAISAL_SUBMITTED,
        title="Your appraisal is ready",
        body=f"{appraisal.hod_name} submitted your appraisal for {appraisal.period.label}.",
        path="/my-appraisals",
    )
