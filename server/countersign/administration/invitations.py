from collections.abc import Iterable
from urllib.parse import urlencode

from django.conf import settings

from countersign.accounts.models import User
from countersign.colleges.models import College
from countersign.notifications.models import OutgoingEmail
from countersign.notifications.services import queue_emails


def build_invitation_link(email: str) -> str:
    return f"{settings.APP_URL}/set-password?{urlencode({'email': email})}"


def build_invitation(college: College, user: User) -> OutgoingEmail:
    link = build_invitation_link(user.email)
    return OutgoingEmail(
        recipient=user.email,
        subject=f"{college.name} has added you to Countersign",
        body=(
            f"Dear {user.full_name},\n\n"
            f"{college.name} has created your account on Countersign, its residency logbook.\n\n"
            f"Open this link to get a one-time code and set your password:\n{link}\n\n"
            f"Then sign in with {user.email}, on your phone or on the web."
        ),
    )


def send_invitations(college: College, users: Iterable[User]) -> None:
    """Tells `users`, who have no usable password, how to set one. The email holds no secret."""
    queue_emails([build_invitation(college, user) for user in users])
