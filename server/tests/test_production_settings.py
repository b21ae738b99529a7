"""Starts each production entry point in a new process."""

import shutil
import subprocess
import sys

import pytest

from config.settings.environment import REQUIRED_VARIABLES, check_environment

# No test connects to these addresses.
ENVIRONMENT = {
    "SECRET_KEY": "$7c1e5a9f3b8d2046e7a1c5f9b3d8204617c1e5a9f3b8d2046e7a1c5f9b3d820",
    "ALLOWED_HOSTS": "logbook.example.edu",
    "APP_URL": "https://logbook.example.edu",
    "DATABASE_URL": "postgres://countersign@database.invalid/countersign",
    "REDIS_URL": "redis://redis.invalid",
    "EMAIL_URL": "smtp://mail.invalid",
    "DEFAULT_FROM_EMAIL": "countersign@example.edu",
}


def run_python(arguments, directory, environment):
    command = [sys.executable, *arguments.split()]
    return subprocess.run(
        command, cwd=directory, env=environment, capture_output=True, text=True, timeout=120
    )


def test_release_without_development_files_passes_the_deployment_checks(settings, tmp_path):
    shutil.copy(settings.BASE_DIRECTORY / "manage.py", tmp_path)
    for name in ("config", "countersign"):
        (tmp_path / name).symlink_to(settings.BASE_DIRECTORY / name)

    result = run_python("manage.py check --deploy", tmp_path, ENVIRONMENT)

    assert result.stdout + result.stderr == "System check identified no issues (0 silenced).\n"


@pytest.mark.parametrize(
    "arguments",
    [
        "manage.py check",
        "-m gunicorn --config python:config.gunicorn --check-config",
        "-m celery --app config report",
    ],
)
def test_process_without_variables_exits_with_one_line(settings, arguments):
    result = run_python(arguments, settings.BASE_DIRECTORY, environment={})

    [message] = result.stderr.splitlines()
    assert message.startswith("Missing environment variables: SECRET_KEY, ALLOWED_HOSTS,")
    assert result.returncode == 1


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_variable_counts_as_missing(name):
    with pytest.raises(SystemExit, match=rf"variables: {name}\."):
        check_environment({**ENVIRONMENT, name: " "})


def test_short_secret_key_is_refused():
    with pytest.raises(SystemExit, match="SECRET_KEY must have at least 50 characters"):
        check_environment({**ENVIRONMENT, "SECRET_KEY": "change-me"})
