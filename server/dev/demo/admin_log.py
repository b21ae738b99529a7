from datetime import date, datetime, time, timedelta

from django.utils import timezone

from countersign.accounts.models import AccountStatus, ResidentProfile, User, UserRole
from countersign.accounts.selectors import get_college_id
from countersign.administration.models import AdminLogEntry
from countersign.curriculum.models import DepartmentSpecialty

OFFICE_OPENING_TIME = time(10, 0)
ACTION_INTERVAL = timedelta(minutes=7)


def describe_setup() -> list[str]:
    descriptions = []
    for offering in DepartmentSpecialty.objects.order_by("created_at"):
        department = offering.department
        descriptions.append(f"Created the department {department.name}")
        descriptions.append(f"Added {offering.specialty.display_name} to {department.name}")
        for user in department.users.filter(status=AccountStatus.ACTIVE, resident_profile=None):
            descriptions.append(f"Approved {user.full_name} as faculty")
            if user.role == UserRole.HOD:
                descriptions.append(f"Appointed {user.full_name} head of {department.name}")
    return descriptions


def describe_approval(resident: ResidentProfile) -> str:
    link = f", with {resident.guide.full_name} as guide" if resident.guide else ""
    return f"Approved {resident.user.full_name} as a resident{link}"


def create_demo_admin_log() -> None:
    """Logs the college's set-up, and each resident's approval on their admission date."""
    admin = User.objects.get(role=UserRole.ADMIN)
    active_residents = ResidentProfile.objects.filter(user__status=AccountStatus.ACTIVE)
    residents = list(active_residents.order_by("admission_date"))
    setup_date = residents[0].admission_date - timedelta(days=3)
    actions: list[tuple[date, str]] = [(setup_date, text) for text in describe_setup()]
    actions += [(resident.admission_date, describe_approval(resident)) for resident in residents]
    AdminLogEntry.objects.bulk_create(
        AdminLogEntry(
            college_id=get_college_id(admin),
            actor=admin,
            actor_name=admin.full_name,
            description=description,
            created_at=timezone.make_aware(datetime.combine(day, OFFICE_OPENING_TIME))
            + index * ACTION_INTERVAL,
        )
        for index, (day, description) in enumerate(actions)
    )
