"""Logs one record per request, and identifies that request in every other record."""

import logging
import time
import uuid
from collections.abc import Callable
from contextvars import ContextVar
from dataclasses import dataclass

from django.http import HttpRequest, HttpResponse

REQUEST_ID_HEADER = "X-Request-ID"

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RequestContext:
    request_id: str
    request: HttpRequest

    def get_log_fields(self) -> dict[str, str | None]:
        """Gives the route's pattern, because a path can hold a token and a query a search text."""
        user_id = self.request.user.pk if hasattr(self.request, "user") else None
        match = self.request.resolver_match
        return {
            "request_id": self.request_id,
            "user_id": str(user_id) if user_id else None,
            "method": self.request.method,
            "route": f"/{match.route}" if match else None,
        }


request_context: ContextVar[RequestContext | None] = ContextVar("request_context", default=None)


class RequestLogMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        context = RequestContext(uuid.uuid4().hex, request)
        reset_token = request_context.set(context)
        start_time = time.perf_counter()
        try:
            response = self.get_response(request)
            duration_ms = round((time.perf_counter() - start_time) * 1000)
            fields = {"status_code": response.status_code, "duration_ms": duration_ms}
            logger.info("Request finished.", extra=fields)
        finally:
            request_context.reset(reset_token)
        response[REQUEST_ID_HEADER] = context.request_id
        return response
