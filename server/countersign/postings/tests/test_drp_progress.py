from datetime import date

import pytest

from countersign.postings.selectors import DrpProgress, get_drp_progress
from countersign.postings.tests.factories import DrpPostingFactory


@pytest.mark.parametrize(
    ("spans", "expected"),
    [
        ([], DrpProgress(0, 90)),
        ([("2026-10-01", "2026-10-31"), ("2026-12-01", "2026-12-10")], DrpProgress(41, 90)),
        ([("2027-01-01", "2027-03-31")], DrpProgress(8, 90)),
        ([("2027-03-01", "2027-05-31")], DrpProgress(0, 90)),
        ([("2026-02-01", "2026-04-30")], DrpProgress(89, 89)),
    ],
    ids=["none", "completed", "ongoing", "planned", "three months with February"],
)
def test_progress_counts_days_up_to_today(college, spans, expected):
    for start_date, end_date in spans:
        DrpPostingFactory(
            user=college.resident,
            start_date=date.fromisoformat(start_date),
            end_date=date.fromisoformat(end_date),
        )

    assert get_drp_progress([college.resident.id]) == {college.resident.id: expected}


def test_progress_of_many_residents_takes_one_query(college, django_assert_num_queries):
    with django_assert_num_queries(1):
        get_drp_progress([college.resident.id, college.unlinked_resident.id])
