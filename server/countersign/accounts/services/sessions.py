from dataclasses import dataclass
from uuid import UUID

from django.contrib.auth.hashers import check_password, make_password
from rest_framework_simplejwt.tokens import RefreshToken

from countersign.accounts.authentication import SESSION_ID_CLAIM, authenticate_token
from countersign.accounts.models import AccountStatus, Session, User
from countersign.core.errors import RuleError
from countersign.core.locks import acquire_locks
from countersign.core.row_level_security import bypass_row_level_security


@dataclass(frozen=True)
class TokenPair:
    user_id: UUID
    access: str
    refresh: str


def authenticate_password(email: str, password: str) -> User:
    # A session that starts during a password change would otherwise survive it.
    acquire_locks([email])
    with bypass_row_level_security():
        user = User.objects.filter(email=email).first()
    # Checking an unusable hash takes as long as a real one, so timing reveals no account.
    is_correct = check_password(password, user.password if user else make_password(None))
    if user is None or not is_correct:
        raise RuleError("The email or password is not correct.", code="invalid_credentials")
    return user


def start_session(user: User) -> TokenPair:
    if user.status == AccountStatus.DISABLED:
        message = "This account is disabled. Contact your college’s admin."
        raise RuleError(message, code="account_disabled")
    with bypass_row_level_security():
        session = Session.objects.create(user=user)
    refresh_token = RefreshToken.for_user(user)
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    return TokenPair(user.id, access=str(refresh_token.access_token), refresh=str(refresh_token))


def create_access_token(refresh_token: RefreshToken) -> str:
    authenticate_token(refresh_token)
    return str(refresh_token.access_token)


def end_session(refresh_token: RefreshToken) -> None:
    with bypass_row_level_security():
        Session.objects.filter(id=refresh_token[SESSION_ID_CLAIM]).delete()


def end_all_sessions(user: User) -> None:
    with bypass_row_level_security():
        user.sessions.all().delete()
