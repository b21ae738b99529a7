"""A department's standing for an inspection, with one row per resident."""

from collections import Counter
from dataclasses import dataclass
from operator import attrgetter
from typing import Any
from uuid import UUID

from django.db.models import QuerySet, prefetch_related_objects

from countersign.accounts.models import AccountStatus, ResidentProfile, User
from countersign.accounts.selectors import count_by_resident, get_supervised_residents
from countersign.appraisals.models import Appraisal, AppraisalStatus
from countersign.core.dates import format_date, get_today
from countersign.core.spreadsheets.writer import write_workbook
from countersign.logbook.models import EntryStatus, LogEntry, MonthlyVerification, MonthStatus
from countersign.logbook.selectors.progress import summarize_progress
from countersign.reports.exports.sheets import build_sheet
from countersign.reports.readiness.requirements import RequirementState
from countersign.reports.readiness.selectors import ExamReadiness, get_exam_readiness
from countersign.reports.selectors.faculty_dashboard import ResidentStanding, get_standings
from countersign.reports.selectors.weeks import WeekStatus, get_course_weeks
from countersign.reviews.selectors.queue import get_queue_entries


@dataclass(frozen=True)
class ComplianceRow:
    resident: ResidentProfile
    standing: ResidentStanding
    record_counts: dict[str, int]
    readiness: ExamReadiness

    def count_weeks(self, status: WeekStatus) -> int:
        return sum(week.status == status for week in self.standing.weeks)


def count_records(residents: list[ResidentProfile]) -> dict[str, Counter[UUID]]:
    querysets: dict[str, QuerySet[Any]] = {
        "verified_entries": LogEntry.objects.filter(status=EntryStatus.VERIFIED),
        "months": MonthlyVerification.objects.all(),
        "signed_months": MonthlyVerification.objects.exclude(guide_signed_off_at=None),
        "verified_months": MonthlyVerification.objects.filter(status=MonthStatus.DONE),
        "appraisals": Appraisal.objects.filter(status=AppraisalStatus.SUBMITTED),
    }
    resident_ids = [resident.pk for resident in residents]
    return {
        name: count_by_resident(queryset.filter(resident_id__any=resident_ids))
        for name, queryset in querysets.items()
    }


def load_rows(hod: User) -> list[ComplianceRow]:
    residents = [
        resident
        for resident in sorted(get_supervised_residents(hod), key=attrgetter("batch_year"))
        if resident.user.status == AccountStatus.ACTIVE
    ]
    prefetch_related_objects(residents, "guide")
    record_counts = count_records(residents)
    readiness = get_exam_readiness(residents)
    standings = get_standings(hod, residents, get_course_weeks(residents), get_queue_entries(hod))
    return [
        ComplianceRow(
            resident,
            standing,
            record_counts={name: counts[resident.pk] for name, counts in record_counts.items()},
            readiness=readiness[resident.pk],
        )
        for resident, standing in zip(residents, standings, strict=True)
    ]


def list_unmet_requirements(row: ComplianceRow) -> str:
    return "; ".join(
        requirement.title
        for requirement in row.readiness.requirements
        if requirement.state != RequirementState.MET
    )


def write_compliance_report(hod: User) -> bytes:
    sheet = build_sheet(
        f"Compliance on {format_date(get_today())}",
        load_rows(hod),
        {
            "Resident": lambda row: row.resident.user.full_name,
            "Registration number": lambda row: row.resident.registration_no,
            "Course": lambda row: row.resident.specialty.display_name,
            "Batch": lambda row: row.resident.batch_year,
            "Guide": lambda row: row.resident.guide.full_name if row.resident.guide else None,
            "Weeks logged": lambda row: row.count_weeks(WeekStatus.LOGGED),
            "Weeks missing": lambda row: row.count_weeks(WeekStatus.MISSING),
            "Weeks on leave": lambda row: row.count_weeks(WeekStatus.ON_LEAVE),
            "Entries verified": lambda row: row.record_counts["verified_entries"],
            "Entries awaiting review": lambda row: row.standing.pending_entry_count,
            "Months due": lambda row: row.record_counts["months"],
            "Months signed off by guide": lambda row: row.record_counts["signed_months"],
            "Months verified by head": lambda row: row.record_counts["verified_months"],
            "Appraisals submitted": lambda row: row.record_counts["appraisals"],
            "Appraisals outstanding": lambda row: len(row.standing.due_quarters),
            "Competency progress (%)": lambda row: summarize_progress(row.readiness.module).percent,
            "Exam requirements met": lambda row: row.readiness.met_count,
            "Exam requirements outstanding": list_unmet_requirements,
        },
    )
    return write_workbook([sheet])
