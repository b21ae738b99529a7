"""Errors that services raise. The API answers each as `{code, message, fields}`."""

from http import HTTPStatus


class ApiError(Exception):
    status: HTTPStatus
    default_code: str

    def __init__(self, message: str, *, code: str | None = None, field: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.fields = {field: message} if field else {}


class AccessDeniedError(ApiError):
    """The record belongs to someone else or does not exist; the two are indistinguishable."""

    status = HTTPStatus.FORBIDDEN
    default_code = "access_denied"

    def __init__(self, message: str = "You don’t have access to this.") -> None:
        super().__init__(message)


class ConflictError(ApiError):
    """The record's current state or revision does not allow the write."""

    status = HTTPStatus.CONFLICT
    default_code = "conflict"


class RequestTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    default_code = "request_too_large"


class RuleError(ApiError):
    """The input breaks a business rule."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY
    default_code = "invalid"


class FailedAttemptError(RuleError):
    """A refusal after which the transaction commits, so that an attempt counter is stored."""
