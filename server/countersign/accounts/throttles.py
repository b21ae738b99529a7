import hashlib
from collections.abc import Mapping
from typing import Any

from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from countersign.accounts.models import Registration
from countersign.accounts.serializers.auth import RegistrationSerializer
from countersign.core.row_level_security import bypass_row_level_security
from countersign.core.serializers import validate_input


class EmailThrottle(SimpleRateThrottle):
    """Limits requests per value of the body's `email`, whichever IP address they come from."""

    def find_email(self, request: Request) -> str | None:
        if not isinstance(request.data, Mapping) or "email" not in request.data:
            return None
        return str(request.data["email"]).strip().lower()

    def get_cache_key(self, request: Request, view: Any) -> str | None:
        email = self.find_email(request)
        if email is None:
            return None
        digest = hashlib.sha256(email.encode(errors="replace")).hexdigest()
        return f"throttle:{self.scope}:{digest}"


class CredentialAttemptThrottle(EmailThrottle):
    scope = "credential_attempt"


class CodeRequestThrottle(EmailThrottle):
    """In `throttle_classes` it would also count invalid input and requests sent too soon."""

    scope = "code_request"

    def enforce_limit(self, request: Request, view: APIView) -> None:
        """Counts `request` or raises Throttled, which rolls it back before any email is sent."""
        if not self.allow_request(request, view):
            raise Throttled(self.wait())


class CodeResendThrottle(CodeRequestThrottle):
    """Counts a request against the email of the registration that its body names."""

    def find_email(self, request: Request) -> str | None:
        registration_id = validate_input(RegistrationSerializer, request.data)["registration_id"]
        registrations = Registration.objects.filter(id=registration_id)
        with bypass_row_level_security():
            return registrations.values_list("email", flat=True).first()
