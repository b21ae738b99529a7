from uuid import UUID

from django.contrib.auth.hashers import make_password

from countersign.accounts.models import CodePurpose, Registration, User, UserRole
from countersign.accounts.services import codes
from countersign.core.errors import RuleError
from countersign.core.locks import acquire_locks
from countersign.core.row_level_security import bypass_row_level_security


def check_email_is_unused(email: str) -> None:
    with bypass_row_level_security():
        user = User.objects.filter(email=email).first()
    if user is None:
        return
    if user.has_usable_password():
        message = "This email already has an account. Sign in instead."
        raise RuleError(message, code="account_exists", field="email")
    message = "Your college has already added this email. Set its password to sign in."
    raise RuleError(message, code="password_not_set", field="email")


def start_registration(*, email: str, mobile: str, password: str, role: UserRole) -> Registration:
    """Replaces any unverified registration of `email`, and emails a code."""
    acquire_locks([email])
    check_email_is_unused(email)
    with bypass_row_level_security():
        Registration.objects.filter(email=email).delete()
        registration = Registration.objects.create(
            email=email, mobile=mobile, role=role, password_hash=make_password(password)
        )
    codes.send_code(email, codes.create_code(email, CodePurpose.REGISTRATION))
    return registration


def lock_registration(registration_id: UUID) -> Registration:
    registrations = Registration.objects.filter(id=registration_id)
    with bypass_row_level_security():
        acquire_locks(registrations.values_list("email", flat=True))
        registration = registrations.first()
    if registration is None:
        raise RuleError("This sign-up is no longer open. Start again.", code="registration_closed")
    return registration


def resend_registration_code(registration_id: UUID) -> None:
    email = lock_registration(registration_id).email
    codes.check_resend_delay(email, CodePurpose.REGISTRATION)
    codes.send_code(email, codes.create_code(email, CodePurpose.REGISTRATION))


def complete_registration(registration_id: UUID, code: str) -> User:
    registration = lock_registration(registration_id)
    check_email_is_unused(registration.email)
    codes.consume_code(registration.email, CodePurpose.REGISTRATION, code)
    with bypass_row_level_security():
        registration.delete()
        return User.objects.create(
            email=registration.email,
            mobile=registration.mobile,
            role=registration.role,
            password=registration.password_hash,
        )
