"""Assembles the PDF renderer's input for a selection."""

from collections import Counter
from collections.abc import Iterable
from datetime import date

from django.utils import timezone

from countersign.accounts.models import ResidentProfile
from countersign.core.dates import get_month_start, get_today
from countersign.core.errors import RuleError
from countersign.logbook.models import EntryStatus, LogEntry
from countersign.logbook.selectors.progress import SESSIONS, get_competency_progress
from countersign.postings.models import RotationKind
from countersign.reports.exports import pdf_records as records
from countersign.reports.exports.selection import Selection
from countersign.reports.pdf import logbook as pdf
from countersign.thesis.models import CERTIFICATE_CATEGORIES


def build_logbook(
    selection: Selection,
    verified_entries: list[LogEntry],
    sections: Iterable[str],
    authenticity_url: str,
) -> pdf.Logbook:
    start_date, end_date = get_printed_range(selection, verified_entries)
    rotations = selection.get_rotations().filter(kind=RotationKind.ROTATION)
    leaves = selection.get_rotations().filter(kind=RotationKind.LEAVE)
    documents = selection.get_thesis_items().exclude(category__in=CERTIFICATE_CATEGORIES)
    certificates = selection.get_thesis_items().filter(category__in=CERTIFICATE_CATEGORIES)
    return pdf.Logbook(
        particulars=records.load_particulars(selection.resident),
        start_date=start_date,
        end_date=end_date,
        exported_at=timezone.now(),
        authenticity_url=authenticity_url,
        sections=frozenset(map(pdf.Section, sections)),
        entries=list(map(records.convert_entry, verified_entries)),
        awaiting_verification_count=selection.get_entries()
        .filter(status=EntryStatus.SUBMITTED)
        .count(),
        competencies=build_competencies(selection.resident, verified_entries),
        rotations=list(map(records.convert_rotation, rotations)),
        leaves=list(map(records.convert_rotation, leaves)),
        drp_postings=list(map(records.convert_drp_posting, selection.get_drp_postings())),
        thesis_items=list(map(records.convert_thesis_item, documents)),
        certificates=list(map(records.convert_thesis_item, certificates)),
        appraisals=list(map(records.convert_appraisal, selection.get_appraisals())),
        monthly_sign_offs=build_sign_offs(selection, verified_entries),
    )


def get_printed_range(selection: Selection, entries: list[LogEntry]) -> tuple[date, date]:
    """Limits the range to the course so far, because the certificate attests to these dates."""
    resident = selection.resident
    dates = [resident.admission_date, min(get_today(), resident.course_end_date)]
    dates += [entry.activity_date for entry in entries]
    start_date = max(selection.start_date, min(dates))
    end_date = min(selection.end_date, max(dates))
    if start_date > end_date:
        raise RuleError("This period is outside the course so far. Pick other dates.")
    return start_date, end_date


def build_competencies(
    resident: ResidentProfile, entries: list[LogEntry]
) -> list[pdf.CompetencyProgress]:
    """Counts `entries` only, so that the figures agree with the entries that the PDF lists."""
    achieved_counts = Counter((entry.competency_id, entry.role or SESSIONS) for entry in entries)
    module = get_competency_progress([resident])[resident.pk]
    for progress in module:
        for role, count in progress.counts.items():
            count.achieved = achieved_counts[progress.item.id, role]
    return list(map(records.convert_progress, module))


def build_sign_offs(selection: Selection, entries: list[LogEntry]) -> list[pdf.MonthlySignOff]:
    entry_counts = Counter(get_month_start(entry.activity_date) for entry in entries)
    return [
        pdf.MonthlySignOff(
            month=month.month,
            verified_entry_count=entry_counts[month.month],
            hod=records.convert_sign_off(month.hod_name, month.hod_designation, month.done_at),
            guide=records.convert_sign_off(
                month.guide_name, month.guide_designation, month.guide_signed_off_at
            ),
        )
        for month in selection.get_months()
    ]
