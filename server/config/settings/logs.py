LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": "countersign.core.logs.formatter.RedactingFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "celery": {"level": "INFO"},
        "countersign": {"level": "INFO"},
        # Its warnings repeat the status code that RequestLogMiddleware logs.
        "django.request": {"level": "ERROR"},
        # Its own handler would print the URL of a request that timed out.
        "gunicorn.error": {"handlers": [], "propagate": True},
    },
}
