"""The requirements that postings, sign-offs, appraisals and entries meet."""

from datetime import date

from countersign.accounts.course import iterate_begun_months
from countersign.accounts.models import ResidentProfile
from countersign.appraisals.quarters import Quarter, get_quarter, iterate_quarters
from countersign.core.dates import get_month_start, get_today
from countersign.core.text import format_count
from countersign.logbook.selectors.progress import ProgressSummary
from countersign.postings.selectors import DrpProgress
from countersign.reports.readiness.requirements import (
    Requirement,
    RequirementKey,
    RequirementState,
    get_count_state,
)


def evaluate_drp_posting(progress: DrpProgress) -> Requirement:
    completed_days = min(progress.completed_days, progress.required_days)
    return Requirement(
        RequirementKey.DRP_POSTING,
        get_count_state(completed_days, progress.required_days),
        f"{completed_days} of {progress.required_days} days served",
    )


def evaluate_sign_offs(resident: ResidentProfile, signed_months: set[date]) -> Requirement:
    """Every finished month of the course must be in `signed_months`."""
    key = RequirementKey.MONTHLY_SIGN_OFFS
    current_month = get_month_start(get_today())
    months = {month for month in iterate_begun_months(resident) if month < current_month}
    if not months:
        return Requirement(key, RequirementState.NOT_STARTED, "The first month hasn’t ended yet")
    signed_count = len(months & signed_months)
    total = format_count(len(months), "month", "months")
    evidence = f"{signed_count} of {total} signed by guide and HOD"
    return Requirement(key, get_count_state(signed_count, len(months)), evidence)


def evaluate_appraisals(resident: ResidentProfile, appraised_quarters: set[Quarter]) -> Requirement:
    """Every finished quarter of the course must be in `appraised_quarters`."""
    key = RequirementKey.APPRAISALS
    course_quarters = iterate_quarters(
        get_quarter(resident.admission_date), get_quarter(resident.course_end_date)
    )
    current_quarter = get_quarter(get_today())
    quarters = {quarter for quarter in course_quarters if quarter < current_quarter}
    if not quarters:
        return Requirement(key, RequirementState.NOT_STARTED, "The first quarter hasn’t ended yet")
    appraised_count = len(quarters & appraised_quarters)
    total = format_count(len(quarters), "quarter", "quarters")
    evidence = f"{appraised_count} of {total} appraised"
    return Requirement(key, get_count_state(appraised_count, len(quarters)), evidence)


def evaluate_competencies(summary: ProgressSummary) -> Requirement:
    key = RequirementKey.COMPETENCIES
    if not summary.item_count:
        return Requirement(key, RequirementState.NOT_STARTED, "The college hasn’t set a module yet")
    total = format_count(summary.item_count, "item", "items")
    evidence = f"{summary.complete_item_count} of {total} complete"
    return Requirement(key, get_count_state(summary.achieved, summary.required), evidence)
