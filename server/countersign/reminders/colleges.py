import logging
from collections.abc import Callable
from typing import TypeVar

from countersign.colleges.models import College

logger = logging.getLogger(__name__)

Result = TypeVar("Result")


def run_for_each_college(job: Callable[[College], Result]) -> list[Result]:
    """One college's error is raised after `job` has run for the others."""
    results, errors = [], []
    for college in College.objects.all():
        try:
            results.append(job(college))
        except Exception as error:
            logger.error("Reminders of college %s failed.", college.id)
            errors.append(error)
    if errors:
        raise ExceptionGroup("Sending reminders failed.", errors)
    return results
