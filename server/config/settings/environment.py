from collections.abc import Mapping

REQUIRED_VARIABLES = (
    "SECRET_KEY",
    "ALLOWED_HOSTS",
    "APP_URL",
    "DATABASE_URL",
    "REDIS_URL",
    "EMAIL_URL",
    "DEFAULT_FROM_EMAIL",
)
MIN_SECRET_KEY_LENGTH = 50


def check_environment(variables: Mapping[str, str]) -> None:
    """Exits with a one-line message, where ImproperlyConfigured would print a traceback."""
    missing_names = [name for name in REQUIRED_VARIABLES if not variables.get(name, "").strip()]
    if missing_names:
        raise SystemExit(
            f"Missing environment variables: {', '.join(missing_names)}. See docs/deployment.md."
        )
    if len(variables["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise SystemExit(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")
