"""Local servers for the tests of mail delivery and of outages."""

import socket
from contextlib import contextmanager
from email import message_from_bytes, policy
from queue import Queue

from aiosmtpd.controller import Controller

HOST = "127.0.0.1"
REFUSED_RECIPIENT = "unknown@example.edu"


@contextmanager
def reserve_port(*, is_listening=False):
    """Yields a port that refuses connections or, if `is_listening`, never answers them."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((HOST, 0))
        if is_listening:
            reserved_socket.listen()
        yield reserved_socket.getsockname()[1]


class Mailbox:
    def __init__(self, port):
        self.port = port
        self.messages = Queue()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if REFUSED_RECIPIENT in envelope.rcpt_tos:
            return "550 No such user"
        self.messages.put(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server():
    with reserve_port() as port:
        mailbox = Mailbox(port)
    controller = Controller(mailbox, hostname=HOST, port=port, ready_timeout=30)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()


def configure_smtp(settings, port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = HOST
    settings.EMAIL_PORT = port
