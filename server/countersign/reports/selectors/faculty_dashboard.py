"""What each resident needs from a faculty member. No query count depends on their number."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from countersign.accounts.course import is_enrolled
from countersign.accounts.models import ResidentProfile, User, UserRole
from countersign.accounts.selectors import count_by_resident, get_supervised_residents
from countersign.appraisals.due import get_due_quarters
from countersign.appraisals.quarters import Quarter
from countersign.logbook.models import LogEntry, MonthlyVerification
from countersign.logbook.selectors.months import get_overdue_months
from countersign.reports.readiness.selectors import get_exam_readiness, is_in_final_year
from countersign.reports.selectors.weeks import (
    CourseWeek,
    WeekStatus,
    get_missing_weeks,
    get_recent_and_missing_weeks,
)
from countersign.reviews.selectors.queue import get_queue_entries
from countersign.thesis.selectors import get_items_awaiting_review

RECENT_WEEK_COUNT = 12


@dataclass(frozen=True)
class ResidentStanding:
    faculty: User
    resident: ResidentProfile
    pending_entry_count: int
    pending_thesis_count: int
    overdue_months: list[MonthlyVerification]
    due_quarters: list[Quarter]
    weeks: list[CourseWeek]

    @property
    def recent_weeks(self) -> list[CourseWeek]:
        return self.weeks[-RECENT_WEEK_COUNT:]

    @property
    def recent_unexcused_week_count(self) -> int:
        return sum(week.status == WeekStatus.MISSING for week in self.recent_weeks)

    @property
    def missing_week_count(self) -> int:
        return len(get_missing_weeks(self.weeks))

    @property
    def leave_week_count(self) -> int:
        return [week.status for week in self.weeks].count(WeekStatus.ON_LEAVE)

    @property
    def needs_attention(self) -> bool:
        """A due appraisal counts only for the HOD, because nobody else can write it."""
        return bool(
            self.overdue_months
            or self.recent_unexcused_week_count
            or self.pending_entry_count
            or self.pending_thesis_count
            or (self.due_quarters and self.faculty.role == UserRole.HOD)
        )


@dataclass(frozen=True)
class FacultyDashboard:
    residents: list[ResidentStanding]


def get_faculty_dashboard(faculty: User) -> FacultyDashboard:
    residents = get_supervised_residents(faculty)
    # A department's former residents accumulate, so their entries are not counted.
    enrolled_residents = [resident for resident in residents if is_enrolled(resident)]
    weeks = get_recent_and_missing_weeks(enrolled_residents, RECENT_WEEK_COUNT)
    standings = get_standings(faculty, residents, weeks, get_queue_entries(faculty))
    return FacultyDashboard(residents=sorted(standings, key=get_priority, reverse=True))


def get_standings(
    faculty: User,
    residents: list[ResidentProfile],
    weeks: dict[UUID, list[CourseWeek]],
    queue_entries: QuerySet[LogEntry],
) -> list[ResidentStanding]:
    """`queue_entries` is the review queue of `faculty`, for at least `residents`."""
    resident_ids = [resident.pk for resident in residents]
    entry_counts = count_by_resident(queue_entries)
    thesis_counts = count_by_resident(get_items_awaiting_review(resident_ids))
    overdue_months = defaultdict(list)
    for month in get_overdue_months().filter(resident_id__any=resident_ids).order_by("month"):
        overdue_months[month.resident_id].append(month)
    due_quarters = get_due_quarters(residents)
    return [
        ResidentStanding(
            faculty=faculty,
            resident=resident,
            pending_entry_count=entry_counts[resident.pk],
            pending_thesis_count=thesis_counts[resident.pk],
            overdue_months=overdue_months[resident.pk],
            due_quarters=due_quarters[resident.pk],
            weeks=weeks.get(resident.pk, []),
        )
        for resident in residents
    ]


def get_priority(standing: ResidentStanding) -> tuple[int, ...]:
    return (
        standing.needs_attention,
        len(standing.overdue_months),
        standing.recent_unexcused_week_count,
        standing.pending_entry_count + standing.pending_thesis_count,
        is_enrolled(standing.resident),
    )


def find_unready_resident_ids(hod: User) -> list[UUID]:
    """Returns the enrolled final-year residents of `hod` who have an unmet exam requirement."""
    residents = [
        resident
        for resident in get_supervised_residents(hod)
        if is_enrolled(resident) and is_in_final_year(resident)
    ]
    readiness = get_exam_readiness(residents)
    return [resident.pk for resident in residents if not readiness[resident.pk].is_ready]
