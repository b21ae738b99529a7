"""Reads the claims of a request's validated token, because this app cannot import `accounts`."""

from uuid import UUID

from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import Token


def get_id_claim(request: Request, claim: str) -> UUID:
    if not isinstance(request.auth, Token):
        raise NotAuthenticated
    return UUID(request.auth[claim])


def get_user_id(request: Request) -> UUID:
    return get_id_claim(request, "user_id")


def get_session_id(request: Request) -> UUID:
    return get_id_claim(request, "session_id")
