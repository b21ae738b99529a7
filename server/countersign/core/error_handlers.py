"""Converts every failure to the `{code, message, fields}` response body."""

import math
from http import HTTPStatus
from typing import Any

from django.core.exceptions import ObjectDoesNotExist, RequestDataTooBig
from django.db import transaction
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from countersign.core.errors import (
    AccessDeniedError,
    ApiError,
    FailedAttemptError,
    RequestTooLargeError,
)


def build_error_body(
    code: str, message: str, fields: dict[str, str] | None = None
) -> dict[str, Any]:
    return {"code": code, "message": message, "fields": fields or {}}


def flatten_field_errors(detail: Any, path: str = "") -> dict[str, str]:
    """Maps the dotted path of each invalid field in `detail` to its first message."""
    if isinstance(detail, str):
        # A message can quote the input, and JSON input can hold a surrogate that UTF-8 cannot.
        return {path or "non_field_errors": detail.encode(errors="replace").decode()}
    if isinstance(detail, list) and detail and isinstance(detail[0], str):
        return flatten_field_errors(detail[0], path)
    fields: dict[str, str] = {}
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        fields |= flatten_field_errors(child, f"{path}.{key}" if path else str(key))
    return fields


def build_error_response(error: Exception) -> Response | None:
    match error:
        case ApiError():
            return Response(build_error_body(error.code, error.message, error.fields), error.status)
        case Http404() | ObjectDoesNotExist() | exceptions.PermissionDenied():
            return build_error_response(AccessDeniedError())
        case RequestDataTooBig():
            return build_error_response(RequestTooLargeError("The request exceeds 1 MB."))
        case exceptions.ValidationError():
            fields = flatten_field_errors(error.detail)
            body = build_error_body("invalid", next(iter(fields.values())), fields)
            return Response(body, HTTPStatus.UNPROCESSABLE_ENTITY)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            body = build_error_body("session_expired", "Your session has ended. Sign in again.")
            return Response(body, HTTPStatus.UNAUTHORIZED, headers={"WWW-Authenticate": "Bearer"})
        case exceptions.Throttled():
            seconds = math.ceil(getattr(error, "wait", None) or 1)
            message = f"Too many attempts. Try again in {math.ceil(seconds / 60)} min."
            body = build_error_body("throttled", message)
            return Response(body, error.status_code, headers={"Retry-After": str(seconds)})
        case exceptions.APIException():
            return Response(build_error_body(error.default_code, str(error)), error.status_code)
    return None


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if not isinstance(error, FailedAttemptError):
        transaction.set_rollback(True)
    return build_error_response(error)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = build_error_body("bad_request", "The request could not be read.")
    return JsonResponse(body, status=HTTPStatus.BAD_REQUEST)


def handle_unknown_route(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = build_error_body("not_found", "There is nothing at this address.")
    return JsonResponse(body, status=HTTPStatus.NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    body = build_error_body("server_error", "Something went wrong on the server. Try again.")
    return JsonResponse(body, status=HTTPStatus.INTERNAL_SERVER_ERROR)
