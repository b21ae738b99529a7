"""A department's standing for an inspection, with one row per resident."""

from collections import Counter
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Count, QuerySet

from countersign.accounts.models import AccountStatus, ResidentProfile, User
from countersign.appraisals.due import get_due_quarters
from countersign.appraisals.models import Appraisal, AppraisalStatus
from countersign.core.dates import format_date, get_today
from countersign.core.spreadsheets.writer import write_workbook
from countersign.logbook.models import EntryStatus, LogEntry, MonthlyVerification, MonthStatus
from countersign.logbook.selectors.progress import summarize_progress
from countersign.reports.exports.sheets import build_sheet
from countersign.reports.readiness.requirements import RequirementState
from countersign.reports.readiness.selectors import ExamReadiness, get_exam_readiness
from countersign.reports.selectors.weeks import WeekStatus, get_course_weeks


@dataclass(frozen=True)
class ComplianceRow:
    resident: ResidentProfile
    week_counts: Counter[WeekStatus]
    record_counts: dict[str, int]
    due_appraisal_count: int
    readiness: ExamReadiness


def count_by_resident(records: QuerySet[Any], residents: list[ResidentProfile]) -> Counter[UUID]:
    groups = records.filter(resident__in=residents).values_list("resident_id")
    return Counter(dict(groups.annotate(record_count=Count("*"))))


def count_records(residents: list[ResidentProfile]) -> dict[str, Counter[UUID]]:
    querysets: dict[str, QuerySet[Any]] = {
        "verified_entries": LogEntry.objects.filter(status=EntryStatus.VERIFIED),
        "submitted_entries": LogEntry.objects.filter(status=EntryStatus.SUBMITTED),
        "months": MonthlyVerification.objects.all(),
        "signed_months": MonthlyVerification.objects.exclude(guide_signed_off_at=None),
        "verified_months": MonthlyVerification.objects.filter(status=MonthStatus.DONE),
        "appraisals": Appraisal.objects.filter(status=AppraisalStatus.SUBMITTED),
    }
    return {name: count_by_resident(queryset, residents) for name, queryset in querysets.items()}


def load_rows(hod: User) -> list[ComplianceRow]:
    residents = list(
        ResidentProfile.objects.filter(supervisions__faculty=hod, user__status=AccountStatus.ACTIVE)
        .select_related("user", "specialty", "guide")
        .order_by("batch_year", "user__full_name")
    )
    weeks = get_course_weeks(residents)
    record_counts = count_records(residents)
    due_quarters = get_due_quarters(residents)
    readiness = get_exam_readiness(residents)
    return [
        ComplianceRow(
            resident,
            week_counts=Counter(week.status for week in weeks[resident.pk]),
            record_counts={name: counts[resident.pk] for name, counts in record_counts.items()},
            due_appraisal_count=len(due_quarters[resident.pk]),
            readiness=readiness[resident.pk],
        )
        for resident in residents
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
            "Weeks logged": lambda row: row.week_counts[WeekStatus.LOGGED],
            "Weeks missing": lambda row: row.week_counts[WeekStatus.MISSING],
            "Weeks on leave": lambda row: row.week_counts[WeekStatus.ON_LEAVE],
            "Entries verified": lambda row: row.record_counts["verified_entries"],
            "Entries awaiting review": lambda row: row.record_counts["submitted_entries"],
            "Months due": lambda row: row.record_counts["months"],
            "Months signed off by guide": lambda row: row.record_counts["signed_months"],
            "Months verified by head": lambda row: row.record_counts["verified_months"],
            "Appraisals submitted": lambda row: row.record_counts["appraisals"],
            "Appraisals outstanding": lambda row: row.due_appraisal_count,
            "Competency progress (%)": lambda row: summarize_progress(row.readiness.module).percent,
            "Exam requirements met": lambda row: row.readiness.met_count,
            "Exam requirements outstanding": list_unmet_requirements,
        },
    )
    return write_workbook([sheet])
