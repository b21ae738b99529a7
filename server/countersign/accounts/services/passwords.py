from countersign.accounts.models import CodePurpose, User
from countersign.accounts.services import codes
from countersign.accounts.services.sessions import end_all_sessions
from countersign.core.errors import RuleError
from countersign.core.locks import acquire_locks
from countersign.core.row_level_security import bypass_row_level_security


def request_password_reset(email: str) -> None:
    """Stores a code for any `email`, so that no response reveals whether it has an account."""
    codes.check_resend_delay(email, CodePurpose.PASSWORD_RESET)
    code = codes.create_code(email, CodePurpose.PASSWORD_RESET)
    with bypass_row_level_security():
        has_account = User.objects.filter(email=email).exists()
    if has_account:
        codes.send_code(email, code)


def reset_password(*, email: str, code: str, password: str) -> User:
    codes.consume_code(email, CodePurpose.PASSWORD_RESET, code)
    with bypass_row_level_security():
        user = User.objects.get(email=email)
        replace_password(user, password)
    return user


def change_password(user: User, *, current_password: str, password: str) -> None:
    if not user.check_password(current_password):
        raise RuleError("This is not your current password.", field="current_password")
    replace_password(user, password)


def replace_password(user: User, password: str) -> None:
    acquire_locks([user.email])
    user.set_password(password)
    user.save(update_fields=["password", "updated_at"])
    end_all_sessions(user)
