from uuid import UUID

from countersign.accounts.models import AccountStatus, User
from countersign.accounts.selectors import get_college_id
from countersign.colleges.models import Department
from countersign.core.errors import AccessDeniedError
from countersign.core.locks import acquire_locks


def lock_college(admin: User) -> UUID:
    """Serialises changes to the people and departments of `admin`'s college, and returns its id."""
    college_id = get_college_id(admin)
    acquire_locks([college_id])
    # The previous holder of the lock may have disabled `admin`.
    if not User.objects.filter(id=admin.id, status=AccountStatus.ACTIVE).exists():
        raise AccessDeniedError
    return college_id


def lock_person(admin: User, person_id: UUID) -> User:
    """Also takes the person's lock, which their own profile and logbook writes hold."""
    college_id = lock_college(admin)
    acquire_locks([person_id])
    people = User.objects.select_related("department", "resident_profile")
    return people.get(id=person_id, college_id=college_id)


def lock_department(admin: User, department_id: UUID) -> Department:
    return Department.objects.get(id=department_id, college_id=lock_college(admin))
