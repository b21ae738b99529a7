"""One-time codes that prove control of an email address."""

import secrets
from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from countersign.accounts.models import CodePurpose, OneTimeCode
from countersign.core.errors import FailedAttemptError, RuleError
from countersign.core.locks import acquire_locks
from countersign.core.row_level_security import bypass_row_level_security
from countersign.notifications.services import send_secret_email

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=60)
MAX_FAILED_ATTEMPTS = 5


def hash_code(email: str, code: str) -> str:
    # The hash is keyed with SECRET_KEY, because an unkeyed hash of six digits is reversible.
    return salted_hmac(email, code, algorithm="sha256").hexdigest()


def create_code(email: str, purpose: CodePurpose) -> str:
    """Returns a new code for `email`, and voids the previous one."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    acquire_locks([email])
    with bypass_row_level_security():
        OneTimeCode.objects.filter(email=email, purpose=purpose).delete()
        OneTimeCode.objects.create(email=email, purpose=purpose, code_hash=hash_code(email, code))
    return code


def send_code(email: str, code: str) -> None:
    send_secret_email(
        email,
        "Your Countersign code",
        f"Your Countersign code is {code}.\n\n"
        "It works once and expires in 10 minutes. If you did not ask for it, ignore this email.",
    )


def check_resend_delay(email: str, purpose: CodePurpose) -> None:
    recent_codes = OneTimeCode.objects.filter(created_at__gt=timezone.now() - RESEND_DELAY)
    with bypass_row_level_security():
        if recent_codes.filter(email=email, purpose=purpose).exists():
            raise RuleError("Wait a minute before asking for another code.", code="resend_too_soon")


def consume_code(email: str, purpose: CodePurpose, code: str) -> None:
    """Deletes the stored code if `code` matches it, and raises a RuleError otherwise."""
    acquire_locks([email])
    with bypass_row_level_security():
        stored_code = OneTimeCode.objects.filter(
            email=email,
            purpose=purpose,
            created_at__gt=timezone.now() - CODE_LIFETIME,
            failed_attempt_count__lt=MAX_FAILED_ATTEMPTS,
        ).first()
        if stored_code is None:
            raise RuleError("This code has expired. Ask for a new one.", field="code")
        if constant_time_compare(stored_code.code_hash, hash_code(email, code)):
            stored_code.delete()
            return
        stored_code.failed_attempt_count += 1
        stored_code.save()
    # Raised outside the block, which would otherwise roll the counter back.
    raise FailedAttemptError("That code is not correct.", field="code")
