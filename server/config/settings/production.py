"""Production settings. docs/deployment.md describes the environment variables."""

import os

from config.settings.base import *  # noqa: F403
from config.settings.base import build_database_settings, env
from config.settings.environment import check_environment
from config.settings.logs import LOGGING as LOGGING

check_environment(os.environ)

# `env` would read a key that starts with "$" as the name of another variable.
SECRET_KEY = os.environ["SECRET_KEY"]
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = build_database_settings(env.str("DATABASE_URL"))

APP_URL = env.str("APP_URL").rstrip("/")
CORS_ALLOWED_ORIGINS = [APP_URL]

REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="countersign:")
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_URL = env.str("REDIS_URL")
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": REDIS_KEY_PREFIX}
CACHES = {
    "default": {
        "BACKEND": "countersign.core.cache.FallbackRedisCache",
        "LOCATION": CELERY_BROKER_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
        "OPTIONS": {"socket_connect_timeout": 0.5, "socket_timeout": 0.5},
    }
}

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
