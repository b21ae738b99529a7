from countersign.accounts.models.credentials import (
    CodePurpose,
    OneTimeCode,
    Registration,
    Session,
)
from countersign.accounts.models.residents import CoGuideLink, ResidentProfile, Supervision
from countersign.accounts.models.users import FACULTY_ROLES, AccountStatus, User, UserRole

__all__ = [
    "FACULTY_ROLES",
    "AccountStatus",
    "CoGuideLink",
    "CodePurpose",
    "OneTimeCode",
    "Registration",
    "ResidentProfile",
    "Session",
    "Supervision",
    "User",
    "UserRole",
]
