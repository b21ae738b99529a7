from datetime import date, datetime, time, timedelta
from random import Random

from dateutil.relativedelta import relativedelta
from django.utils import timezone

from countersign.accounts.models import ResidentProfile, User, UserRole
from countersign.core.dates import get_month_start, get_today
from countersign.logbook.models import (
    MonthAction,
    MonthEvent,
    MonthlyVerification,
    MonthStatus,
)
from countersign.logbook.services.month_creation import create_course_months
from countersign.reviews.selectors.months import NextMonth, build_unreviewed_filter
from dev.demo.entries import build_entry, insert_entries, mark_submitted

LATE_RESIDENT_NAME = "Dr. Rohit Sen"
LATE_ENTRY_DAYS = (9, 16, 23)


def create_demo_months(random: Random) -> None:
    """Signs every earlier month but one, which has late entries. Last month stays pending."""
    last_month = get_month_start(get_today()) - relativedelta(months=1)
    create_course_months(ResidentProfile.objects.exclude(user__approved_at=None))
    create_late_entries(last_month - relativedelta(months=1), random)

    months = MonthlyVerification.objects.exclude(resident__guide=None)
    months.update(pending_since=NextMonth("month"))
    hods = {hod.department_id: hod for hod in User.objects.filter(role=UserRole.HOD)}
    earlier_months = months.filter(~build_unreviewed_filter(), month__lt=last_month)
    for month in earlier_months.select_related("resident__user", "resident__guide"):
        if month.resident.guide:
            sign_month(month, month.resident.guide, hods[month.resident.user.department_id])


def create_late_entries(month: date, random: Random) -> None:
    resident = ResidentProfile.objects.get(user__full_name=LATE_RESIDENT_NAME)
    module = {item.title: item for item in resident.specialty.competency_items.all()}
    entries = [
        build_entry(resident, month.replace(day=day), module, random) for day in LATE_ENTRY_DAYS
    ]
    insert_entries(entries, [mark_submitted(entry) for entry in entries])


def sign_month(month: MonthlyVerification, guide: User, hod: User) -> None:
    guide_signed_off_at = timezone.make_aware(
        datetime.combine(month.month + relativedelta(months=1, day=4), time(16, 20))
    )
    done_at = guide_signed_off_at + timedelta(hours=19)
    month.guide_signed_off_at, month.guide_name = guide_signed_off_at, guide.full_name
    month.status, month.done_at = MonthStatus.DONE, done_at
    month.hod, month.hod_name = hod, hod.full_name
    month.guide_designation, month.hod_designation = guide.designation, hod.designation
    month.save()
    MonthEvent.objects.bulk_create(
        MonthEvent(
            verification=month,
            resident=month.resident,
            action=action,
            actor=actor,
            actor_name=actor.full_name,
            created_at=created_at,
        )
        for action, actor, created_at in [
            (MonthAction.GUIDE_SIGNED_OFF, guide, guide_signed_off_at),
            (MonthAction.VERIFIED, hod, done_at),
        ]
    )
