"""The records that an export's date range covers."""

from collections import Counter
from dataclasses import dataclass
from datetime import date

from django.db.models import Count, QuerySet

from countersign.accounts.course import get_course_year
from countersign.accounts.models import ResidentProfile
from countersign.appraisals.models import Appraisal, AppraisalStatus
from countersign.appraisals.quarters import get_quarter
from countersign.core.dates import get_month_start
from countersign.logbook.models import EntryStatus, LogEntry, MonthlyVerification
from countersign.postings.models import DrpPosting, Rotation
from countersign.reports.pdf.logbook import SECTION_BY_ENTRY_TYPE, Section
from countersign.thesis.models import ThesisItem


@dataclass(frozen=True)
class Selection:
    """The default range is unbounded, because records outlive a correction of the course dates."""

    resident: ResidentProfile
    start_date: date = date.min
    end_date: date = date.max

    def get_entries(self) -> QuerySet[LogEntry]:
        return self.resident.entries.filter(
            activity_date__range=(self.start_date, self.end_date), withdrawn_at=None
        )

    def get_drp_postings(self) -> QuerySet[DrpPosting]:
        postings = self.resident.drp_postings.order_by("start_date")
        return postings.filter(start_date__lte=self.end_date, end_date__gte=self.start_date)

    def get_rotations(self) -> QuerySet[Rotation]:
        rotations = self.resident.rotations.order_by("start_date")
        return rotations.filter(start_date__lte=self.end_date, end_date__gte=self.start_date)

    def get_thesis_items(self) -> QuerySet[ThesisItem]:
        items = self.resident.thesis_items.order_by("uploaded_at")
        return items.filter(uploaded_at__date__range=(self.start_date, self.end_date))

    def get_months(self) -> QuerySet[MonthlyVerification]:
        months = self.resident.months.order_by("month")
        return months.filter(month__range=(get_month_start(self.start_date), self.end_date))

    def get_appraisals(self) -> list[Appraisal]:
        first_quarter, last_quarter = get_quarter(self.start_date), get_quarter(self.end_date)
        appraisals = self.resident.appraisals.filter(status=AppraisalStatus.SUBMITTED)
        return [
            appraisal
            for appraisal in appraisals.order_by("year", "quarter")
            if first_quarter <= appraisal.period <= last_quarter
        ]


@dataclass(frozen=True)
class ExportPreview:
    resident: ResidentProfile
    course_year: int
    section_counts: dict[Section, int]
    submitted_count: int
    returned_count: int
    draft_count: int


def build_preview(selection: Selection) -> ExportPreview:
    section_counts = dict.fromkeys(SECTION_BY_ENTRY_TYPE.values(), 0) | {
        Section.POSTINGS: selection.get_drp_postings().count() + selection.get_rotations().count(),
        Section.THESIS: selection.get_thesis_items().count(),
        Section.APPRAISALS: len(selection.get_appraisals()),
        Section.SIGN_OFFS: selection.get_months().count(),
    }
    status_counts: Counter[str] = Counter()
    groups = selection.get_entries().values_list("type", "status").annotate(entry_count=Count("*"))
    for entry_type, status, entry_count in groups:
        status_counts[status] += entry_count
        if status == EntryStatus.VERIFIED:
            section_counts[SECTION_BY_ENTRY_TYPE[entry_type]] += entry_count
    return ExportPreview(
        selection.resident,
        get_course_year(selection.resident),
        section_counts,
        submitted_count=status_counts[EntryStatus.SUBMITTED],
        returned_count=status_counts[EntryStatus.RETURNED],
        draft_count=status_counts[EntryStatus.DRAFT],
    )
