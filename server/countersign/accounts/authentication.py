from typing import Any

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from countersign.accounts.models import User
from countersign.core.row_level_security import set_current_user
from countersign.core.sql import fetch_records, list_columns

SESSION_ID_CLAIM = "session_id"
SELECT_SESSION_USER = f"""
SELECT {list_columns(User, "account")}
FROM accounts_user account JOIN accounts_session session ON session.user_id = account.id
WHERE account.id = %s AND session.id = %s AND account.status <> 'disabled'
"""


def authenticate_token(token: Token) -> User:
    """Returns the user of a validated `token`, and sets them as the database identity."""
    # The identity comes first, because the policy would otherwise hide the user's own row.
    set_current_user(token["user_id"])
    users = fetch_records(User, SELECT_SESSION_USER, [token["user_id"], token[SESSION_ID_CLAIM]])
    if not users:
        raise AuthenticationFailed
    return users[0]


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
