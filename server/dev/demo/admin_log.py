from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from django.utils import timezone

from countersign.accounts.models import AccountStatus, ResidentProfile, User, UserRole
from countersign.accounts.selectors import get_college_id
from countersign.administration.models import AdminLogEntry
from countersign.curriculum.models import DepartmentSpecialty

OFFICE_OPENING_TIME = time(10, 0)
ACTION_INTERVAL = timedelta(minutes=7)
SIGN_UP_LEAD_TIME = timedelta(hours=18)


@dataclass(frozen=True)
class AdminAction:
    day: date
    description: str
    approved_user: User | None = None


def build_setup_actions(day: date) -> list[AdminAction]:
    actions = []
    for offering in DepartmentSpecialty.objects.order_by("created_at"):
        name, users = offering.department.name, offering.department.users
        actions.append(AdminAction(day, f"Created the department {name}"))
        actions.append(AdminAction(day, f"Added {offering.specialty.display_name} to {name}"))
        for user in users.filter(status=AccountStatus.ACTIVE, resident_profile=None):
            actions.append(AdminAction(day, f"Approved {user.full_name} as faculty", user))
            if user.role == UserRole.HOD:
                actions.append(AdminAction(day, f"Appointed {user.full_name} head of {name}"))
    return actions


def build_approval(resident: ResidentProfile) -> AdminAction:
    link = f", with {resident.guide.full_name} as guide" if resident.guide else ""
    description = f"Approved {resident.user.full_name} as a resident{link}"
    return AdminAction(resident.admission_date, description, resident.user)


def backdate_approval(user: User, approved_at: datetime) -> None:
    User.objects.filter(id=user.id).update(
        approved_at=approved_at, created_at=approved_at - SIGN_UP_LEAD_TIME
    )


def get_opening_time(day: date) -> datetime:
    return timezone.make_aware(datetime.combine(day, OFFICE_OPENING_TIME))


def create_demo_admin_log() -> None:
    """Logs the college's set-up and its approvals, and dates each account by its approval."""
    admin = User.objects.get(role=UserRole.ADMIN)
    active_residents = ResidentProfile.objects.filter(user__status=AccountStatus.ACTIVE)
    residents = list(active_residents.order_by("admission_date"))
    setup_date = residents[0].admission_date - timedelta(days=3)
    backdate_approval(admin, get_opening_time(setup_date))
    actions = build_setup_actions(setup_date) + [build_approval(resident) for resident in residents]
    for index, action in enumerate(actions):
        created_at = get_opening_time(action.day) + index * ACTION_INTERVAL
        AdminLogEntry.objects.create(
            college_id=get_college_id(admin),
            actor=admin,
            actor_name=admin.full_name,
            description=action.description,
            created_at=created_at,
        )
        if action.approved_user:
            backdate_approval(action.approved_user, created_at)
