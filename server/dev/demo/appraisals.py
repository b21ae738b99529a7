from datetime import datetime, time, timedelta
from random import Random

from django.utils import timezone

from countersign.accounts.models import ResidentProfile, User, UserRole
from countersign.appraisals.models import SCORE_FIELDS, Appraisal, AppraisalStatus
from countersign.appraisals.quarters import Quarter
from countersign.appraisals.selectors import get_begun_quarters
from countersign.core.limits import MAX_SCORE

# The last quarter of these residents is still due.
UNSTARTED_RESIDENT_NAMES = ("Dr. Meera Nair", "Dr. Farah Ali", "Dr. Tenzin Dolma")
DRAFT_RESIDENT_NAME = "Dr. Rohit Sen"

FIRST_MEAN_SCORE = 2.6
SCORE_GAIN_PER_QUARTER = 0.25
REMARKS = (
    "Has settled into the unit well. Needs to read around the cases seen each day.",
    "Punctual and dependable on call. Case notes should be more complete.",
    "Presents clearly on rounds. Should start on the thesis protocol without delay.",
    "Good with patients and their families. Practise emergency decisions with a senior.",
    "Steady progress. Should lead more consent discussions next quarter.",
    "Sound judgement in the emergency room. Teaches the interns willingly.",
    "Ready for more independent work. Keep the thesis data collection on schedule.",
    "Runs the ward well and supports the juniors. Aim for a conference paper.",
    "Confident and safe. Revise the core topics steadily for the examination.",
)


def create_demo_appraisals(residents: list[ResidentProfile], random: Random) -> None:
    """Appraises the finished quarters, with scores that rise over the course."""
    hods = {hod.department_id: hod for hod in User.objects.filter(role=UserRole.HOD)}
    for resident in residents:
        appraisals = [
            build_appraisal(resident, hods[resident.user.department_id], quarter, index, random)
            for index, quarter in enumerate(get_begun_quarters(resident)[:-1])
        ]
        if resident.user.full_name in UNSTARTED_RESIDENT_NAMES:
            appraisals.pop()
        elif resident.user.full_name == DRAFT_RESIDENT_NAME:
            draft = appraisals[-1]
            draft.status, draft.submitted_at, draft.aetcom_score = AppraisalStatus.DRAFT, None, None
        Appraisal.objects.bulk_create(appraisals)


def build_appraisal(
    resident: ResidentProfile, hod: User, quarter: Quarter, quarter_index: int, random: Random
) -> Appraisal:
    mean_score = FIRST_MEAN_SCORE + SCORE_GAIN_PER_QUARTER * quarter_index
    scores = {
        name: min(round(mean_score + random.uniform(-0.7, 0.7)), MAX_SCORE) for name in SCORE_FIELDS
    }
    submission_date = quarter.end_date - timedelta(days=random.randrange(5))
    submitted_at = timezone.make_aware(datetime.combine(submission_date, time(15, 40)))
    return Appraisal(
        resident=resident,
        hod=hod,
        hod_name=hod.full_name,
        hod_designation=hod.designation,
        year=quarter.year,
        quarter=quarter.number,
        remarks=REMARKS[min(quarter_index, len(REMARKS) - 1)],
        status=AppraisalStatus.SUBMITTED,
        submitted_at=submitted_at,
        created_at=submitted_at,
        **scores,
    )
