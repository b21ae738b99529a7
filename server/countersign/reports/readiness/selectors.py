from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta

from countersign.accounts.models import ResidentProfile
from countersign.appraisals.due import get_submitted_quarters
from countersign.core.dates import get_today
from countersign.logbook.models import MonthlyVerification, MonthStatus
from countersign.logbook.selectors.progress import (
    ItemProgress,
    get_competency_progress,
    summarize_progress,
)
from countersign.postings.selectors import get_drp_progress
from countersign.reports.readiness import training
from countersign.reports.readiness.documents import evaluate_documents
from countersign.reports.readiness.pace import Pace, calculate_pace
from countersign.reports.readiness.requirements import Requirement, RequirementKey, RequirementState
from countersign.thesis.models import ThesisItem


def is_in_final_year(resident: ResidentProfile) -> bool:
    """Counts back from `course_end_date`, because leave or a prior diploma moves the exam."""
    return get_today() > resident.course_end_date - relativedelta(years=1)


@dataclass(frozen=True)
class ExamReadiness:
    resident: ResidentProfile
    module: list[ItemProgress]
    requirements: list[Requirement]

    @property
    def met_count(self) -> int:
        return sum(requirement.state == RequirementState.MET for requirement in self.requirements)

    @property
    def is_ready(self) -> bool:
        return self.met_count == len(self.requirements)

    @property
    def pace(self) -> Pace | None:
        return calculate_pace(self.resident, self.module)


def load_thesis_items(resident_ids: list[UUID]) -> dict[UUID, list[ThesisItem]]:
    items = defaultdict(list)
    for item in ThesisItem.objects.filter(resident_id__any=resident_ids).order_by("-uploaded_at"):
        items[item.resident_id].append(item)
    return items


def load_signed_months(resident_ids: list[UUID]) -> dict[UUID, set[date]]:
    verifications = MonthlyVerification.objects.filter(
        resident_id__any=resident_ids, status=MonthStatus.DONE, guide_signed_off_at__isnull=False
    )
    months = defaultdict(set)
    for resident_id, month in verifications.values_list("resident_id", "month"):
        months[resident_id].add(month)
    return months


def get_exam_readiness(residents: Collection[ResidentProfile]) -> dict[UUID, ExamReadiness]:
    """Takes the same queries for any number of `residents`, if they have `user` selected."""
    resident_ids = [resident.pk for resident in residents]
    thesis_items = load_thesis_items(resident_ids)
    drp_progress = get_drp_progress(resident_ids)
    signed_months = load_signed_months(resident_ids)
    appraised_quarters = get_submitted_quarters(residents)
    modules = get_competency_progress(residents)

    readiness = {}
    for resident in residents:
        requirements = [
            *evaluate_documents(thesis_items[resident.pk]),
            training.evaluate_drp_posting(drp_progress[resident.pk]),
            training.evaluate_sign_offs(resident, signed_months[resident.pk]),
            training.evaluate_appraisals(resident, appraised_quarters[resident.pk]),
            training.evaluate_competencies(summarize_progress(modules[resident.pk])),
        ]
        requirements.sort(key=lambda requirement: list(RequirementKey).index(requirement.key))
        readiness[resident.pk] = ExamReadiness(resident, modules[resident.pk], requirements)
    return readiness
