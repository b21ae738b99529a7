"""Appoints a head of department, and ends the duties of faculty who leave a department."""

from countersign.accounts.models import ResidentProfile, User, UserRole
from countersign.administration.admin_log import record_admin_action
from countersign.administration.notices import Notice, join_names, send_notices
from countersign.administration.people.selectors import get_person_department


def set_role(user: User, role: UserRole) -> None:
    user.role = role
    user.save(update_fields=["role", "updated_at"])


def promote_to_hod(admin: User, faculty: User) -> None:
    """The previous HOD becomes a guide and keeps the residents whom they guide."""
    if faculty.role == UserRole.HOD:
        return
    department = get_person_department(faculty)
    description = f"Appointed {faculty.full_name} head of {department.name}"
    notices = []
    if predecessor := department.users.filter(role=UserRole.HOD).first():
        set_role(predecessor, UserRole.GUIDE)
        body = f"{faculty.full_name} is now its head. You remain the guide of your own residents."
        notices.append(Notice([predecessor], f"{department.name} has a new head", body))
        description += f", replacing {predecessor.full_name}"
    set_role(faculty, UserRole.HOD)
    body = "Its residents’ monthly verifications and quarterly appraisals now come to you."
    send_notices(*notices, Notice([faculty], f"You are now head of {department.name}", body))
    record_admin_action(admin, description)


def remove_faculty_assignments(user: User) -> list[str]:
    """Ends `user`'s links and headship. Returns one sentence for each vacancy that results."""
    vacancies = []
    user.co_guide_links.all().delete()
    if residents := list(User.objects.filter(resident_profile__guide=user)):
        ResidentProfile.objects.filter(guide=user).update(guide=None)
        body = (
            f"{user.full_name} is no longer your guide. Your logbook is unchanged. Save new "
            "entries as drafts until your college’s admin links another guide."
        )
        send_notices(Notice(residents, "You are waiting for a new guide", body))
        verb = "has" if len(residents) == 1 else "have"
        vacancies.append(f"{join_names(residents)} now {verb} no guide")
    if user.role == UserRole.HOD:
        set_role(user, UserRole.GUIDE)
        vacancies.append(f"{get_person_department(user).name} now has no head")
    return vacancies
