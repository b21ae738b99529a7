from countersign.accounts.models import ResidentProfile, Supervision, User
from countersign.administration.models import AdminLogEntry


def revoke_approval(user):
    """Turns `user` into an applicant."""
    User.objects.filter(id=user.id).update(status="pending_link", approved_at=None)
    user.refresh_from_db()
    return user


def remove_password(user):
    """Turns `user` into an invited account."""
    user.set_unusable_password()
    user.save()
    return user


def get_log():
    return list(AdminLogEntry.objects.order_by("created_at").values_list("description", flat=True))


def get_guide(resident):
    return ResidentProfile.objects.get(user=resident).guide


def get_supervisors(resident):
    return {row.faculty for row in Supervision.objects.filter(resident_id=resident.id)}


def get_names(people):
    return [person["full_name"] for person in people]


def create_second_admin(college):
    return User.objects.create(
        email="second.admin@example.edu",
        full_name="Sunita Pawar",
        password=college.admin.password,
        role="admin",
        status="active",
        approved_at=college.admin.approved_at,
        college_id=college.admin.college_id,
    )
