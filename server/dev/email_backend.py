from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from dev.message_log import append_message


class RecordingEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for email in email_messages:
            append_message(
                "emails",
                {"recipient": email.to[0], "subject": str(email.subject), "body": str(email.body)},
            )
        return len(email_messages)
