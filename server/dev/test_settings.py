"""Settings of pytest and of the temporary server that end-to-end tests use."""

from pathlib import Path
from tempfile import TemporaryDirectory

from dev.settings import *  # noqa: F403

DEBUG = False
ROOT_URLCONF = "dev.test_urls"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}

# The production sender needs no service, so the tests use it.
PUSH_SENDER = "countersign.notifications.push.StoredPushSender"

CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True

temporary_directory = TemporaryDirectory(prefix="countersign-")
MESSAGE_LOG_DIRECTORY = Path(temporary_directory.name)
