from typing import Any

from django.db.models import F
from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from countersign.accounts.models import AccountStatus, User
from countersign.core.row_level_security import set_current_user

SESSION_ID_CLAIM = "session_id"
ENABLED_USERS = User.objects.exclude(status=AccountStatus.DISABLED).alias(session_id=F("sessions"))


def authenticate_token(token: Token) -> User:
    """Returns the user of a validated `token`, and sets them as the database identity."""
    # The identity comes first, because the policy would otherwise hide the user's own row.
    set_current_user(token["user_id"])
    try:
        return ENABLED_USERS.get(id=token["user_id"], session_id=token[SESSION_ID_CLAIM])
    except User.DoesNotExist as error:
        raise AuthenticationFailed from error


class SessionTokenAuthentication(JWTAuthentication):
    def get_user(self, validated_token: Token) -> Any:
        return authenticate_token(validated_token)


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "countersign.accounts.authentication.SessionTokenAuthentication"


def get_user(request: Request) -> User:
    """Returns `request.user`, narrowed to a signed-in user."""
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user
