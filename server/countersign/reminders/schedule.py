from django.conf import settings
from django.utils import timezone


def is_reminder_hour() -> bool:
    """A task checks the hour itself, because a run that downtime delayed can start at night."""
    return bool(
        settings.REMINDER_START_HOUR <= timezone.localtime().hour < settings.REMINDER_END_HOUR
    )
