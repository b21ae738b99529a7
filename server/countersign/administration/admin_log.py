from countersign.accounts.models import User
from countersign.accounts.selectors import get_college_id
from countersign.administration.models import AdminLogEntry


def record_admin_action(admin: User, description: str) -> None:
    """`description` is shown to admins, as in "Approved Dr. Sana Khan"."""
    AdminLogEntry.objects.create(
        college_id=get_college_id(admin),
        actor=admin,
        actor_name=admin.full_name,
        description=description,
    )
