from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta

from django.db.models import Max
from django.utils import timezone

from countersign.accounts.models import AccountStatus, ResidentProfile, Supervision, User, UserRole
from countersign.colleges.models import College
from countersign.core.dates import get_today
from countersign.reminders.models import ReminderRun


@dataclass(frozen=True)
class ReminderScope:
    """
    The days and the people of one college that a run covers.

    `first_day` is `today`, or after downtime the first day without a run. Residents are active
    and sorted by name.
    """

    first_day: date
    today: date
    residents: list[ResidentProfile]
    residents_by_faculty: dict[User, list[ResidentProfile]]

    @property
    def residents_by_hod(self) -> dict[User, list[ResidentProfile]]:
        return {
            faculty: residents
            for faculty, residents in self.residents_by_faculty.items()
            if faculty.role == UserRole.HOD
        }

    def includes_day(self, day: date) -> bool:
        return self.first_day <= day <= self.today


def load_scope(college: College) -> ReminderScope:
    today = get_today()
    residents = list(
        ResidentProfile.objects.filter(user__college=college, user__status=AccountStatus.ACTIVE)
        .select_related("user")
        .order_by("user__full_name")
    )
    return ReminderScope(
        first_day=get_first_uncovered_day(college, today),
        today=today,
        residents=residents,
        residents_by_faculty=group_by_faculty(college, residents),
    )


def get_first_uncovered_day(college: College, today: date) -> date:
    earlier_runs = ReminderRun.objects.filter(college=college, date__lt=today)
    last_run_date: date | None = earlier_runs.aggregate(last=Max("date"))["last"]
    if last_run_date is None:
        return min(timezone.localdate(college.created_at), today)
    return last_run_date + timedelta(days=1)


def group_by_faculty(
    college: College, residents: list[ResidentProfile]
) -> dict[User, list[ResidentProfile]]:
    supervisions = Supervision.objects.filter(faculty__college=college).select_related("faculty")
    faculty_by_resident = defaultdict(list)
    for supervision in supervisions:
        faculty_by_resident[supervision.resident_id].append(supervision.faculty)
    residents_by_faculty = defaultdict(list)
    for resident in residents:
        for faculty in faculty_by_resident[resident.pk]:
            residents_by_faculty[faculty].append(resident)
    return residents_by_faculty
