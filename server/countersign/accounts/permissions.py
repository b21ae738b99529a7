from typing import Any

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from countersign.accounts.authentication import get_user
from countersign.accounts.models import FACULTY_ROLES, AccountStatus, UserRole


class IsResident(BasePermission):
    """A resident with a profile. Approval is not required, because drafts do not need it."""

    def has_permission(self, request: Request, view: Any) -> bool:
        user = get_user(request)
        return user.role == UserRole.RESIDENT and user.college_id is not None


class HasActiveRole(BasePermission):
    roles: tuple[UserRole, ...]

    def has_permission(self, request: Request, view: Any) -> bool:
        user = get_user(request)
        return user.role in self.roles and user.status == AccountStatus.ACTIVE


class IsFaculty(HasActiveRole):
    roles = FACULTY_ROLES


class IsHod(HasActiveRole):
    roles = (UserRole.HOD,)


class IsAdmin(HasActiveRole):
    roles = (UserRole.ADMIN,)
