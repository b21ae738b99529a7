"""Development settings: no Redis, SMTP server or secret is needed."""

from config.settings import base
from config.settings.base import *  # noqa: F403

DEBUG = True
SECRET_KEY = "development-only-secret-key-of-the-countersign-server"
ALLOWED_HOSTS = ["*"]
CORS_ALLOW_ALL_ORIGINS = True
APP_URL = base.env.str("APP_URL", default="http://localhost:8081")

INSTALLED_APPS = [*base.INSTALLED_APPS, "dev"]
ROOT_URLCONF = "dev.urls"

DATABASES = base.build_database_settings(
    base.env.str("DATABASE_URL", default="postgres:///countersign")
)
# runserver starts a thread per client, so persistent connections would accumulate.
DATABASES["default"]["CONN_MAX_AGE"] = 0

MESSAGE_LOG_DIRECTORY = base.BASE_DIRECTORY / "var" / "messages"
EMAIL_BACKEND = "dev.email_backend.RecordingEmailBackend"
PUSH_SENDER = "dev.push_sender.RecordingPushSender"
DEFAULT_FROM_EMAIL = "Countersign <countersign@example.edu>"

BROKER_DIRECTORY = base.BASE_DIRECTORY / "var" / "broker"
BROKER_DIRECTORY.mkdir(parents=True, exist_ok=True)
CELERY_BROKER_URL = "filesystem://"
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "data_folder_in": str(BROKER_DIRECTORY),
    "data_folder_out": str(BROKER_DIRECTORY),
    "control_folder": str(BROKER_DIRECTORY / "control"),
}
CELERY_BEAT_SCHEDULE_FILENAME = str(base.BASE_DIRECTORY / "var" / "beat-schedule")
