from datetime import date
from functools import partial

import pytest

from countersign.core.errors import ConflictError, RuleError
from countersign.core.tests.concurrency import run_overlapping
from countersign.postings.models import DrpPosting
from countersign.postings.services import create_period, update_period
from countersign.postings.tests.factories import DrpPostingFactory

pytestmark = pytest.mark.django_db(transaction=True)


def test_concurrent_overlap_is_refused_with_other_postings_name(college):
    day = date(2026, 10, 1)
    write = partial(
        create_period, DrpPosting, district="Satara", facility="Wai", start_date=day, end_date=day
    )

    with pytest.raises(RuleError, match="overlap your posting at Wai"):
        run_overlapping(college.resident, write, college.resident, write)


def test_concurrent_edit_of_one_revision_is_a_conflict(college):
    posting = DrpPostingFactory(user=college.resident)
    write = partial(update_period, DrpPosting, period_id=posting.id, revision=1, notes="Edited.")

    with pytest.raises(ConflictError):
        run_overlapping(college.resident, write, college.resident, write)
