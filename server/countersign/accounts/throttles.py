import hashlib
from collections.abc import Mapping
from typing import Any

from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle


class EmailThrottle(SimpleRateThrottle):
    """Limits requests per value of the body's `email`, whichever IP address they come from."""

    def get_cache_key(self, request: Request, view: Any) -> str | None:
        if not isinstance(request.data, Mapping) or "email" not in request.data:
            return None
        email = str(request.data["email"]).strip().lower()
        digest = hashlib.sha256(email.encode(errors="replace")).hexdigest()
        return f"throttle:{self.scope}:{digest}"


class CredentialAttemptThrottle(EmailThrottle):
    scope = "credential_attempt"


class CodeRequestThrottle(EmailThrottle):
    scope = "code_request"
