from datetime import date, datetime, time

from dateutil.relativedelta import relativedelta
from django.utils import timezone

from countersign.accounts.models import ResidentProfile
from countersign.core.dates import get_today
from countersign.postings.models import DrpPosting, Rotation, RotationKind

PLANNING_HORIZON = relativedelta(months=2)
FIRST_DRP_MONTH = 16
DRP_SITES = [
    ("Satara", "Sub-District Hospital, Karad", "Dr. Sunita More"),
    ("Pune", "District Hospital, Aundh", "Dr. Prakash Jadhav"),
    ("Pune", "Rural Hospital, Junnar", "Dr. Nasreen Pathan"),
]
ROTATION_MONTHS = 4
UNITS = {
    "General Surgery": ["Surgery Unit I", "Trauma and emergency", "Urology", "Paediatric surgery"],
    "Paediatrics": ["General ward", "Neonatal ICU", "Paediatric ICU", "Developmental clinic"],
}


def get_course_span(resident: ResidentProfile, month_index: int, months: int) -> dict[str, date]:
    start_date = resident.admission_date + relativedelta(months=month_index)
    end_date = start_date + relativedelta(months=months, days=-1)
    return {"start_date": start_date, "end_date": end_date}


def create_demo_postings(resident: ResidentProfile) -> None:
    """A second-year resident gets one completed, one ongoing and one planned DRP posting."""
    postings = [
        DrpPosting(
            resident=resident,
            district=district,
            facility=facility,
            supervisor_name=supervisor_name,
            **get_course_span(resident, FIRST_DRP_MONTH + index, months=1),
        )
        for index, (district, facility, supervisor_name) in enumerate(DRP_SITES)
    ]
    rotations = [
        Rotation(
            resident=resident,
            kind=RotationKind.ROTATION,
            unit=unit,
            **get_course_span(resident, index * ROTATION_MONTHS, ROTATION_MONTHS),
        )
        for index, unit in enumerate(UNITS[resident.specialty.name])
    ]
    leave = Rotation(
        resident=resident,
        kind=RotationKind.LEAVE,
        unit="Casual leave",
        start_date=resident.admission_date + relativedelta(months=3, day=12),
        end_date=resident.admission_date + relativedelta(months=3, day=16),
    )
    periods: list[DrpPosting | Rotation] = [*postings, *rotations, leave]
    for period in periods:
        if period.start_date < get_today() + PLANNING_HORIZON:
            save_backdated(period)


def save_backdated(period: DrpPosting | Rotation) -> None:
    start_time = timezone.make_aware(datetime.combine(period.start_date, time(9, 30)))
    period.created_at = min(start_time, timezone.now())
    period.save()
    type(period).objects.filter(id=period.id).update(updated_at=period.created_at)
