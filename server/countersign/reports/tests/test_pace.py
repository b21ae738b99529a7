from datetime import timedelta

import pytest

from countersign.accounts.models import ResidentProfile
from countersign.core.dates import get_today
from countersign.curriculum.models import CompetencyItem
from countersign.logbook.selectors.progress import ItemProgress, ProgressCount
from countersign.reports.readiness.pace import calculate_pace


def build_resident(elapsed_days):
    """Returns a resident on a course of 1,000 days."""
    admission_date = get_today() - timedelta(days=elapsed_days)
    course_end_date = admission_date + timedelta(days=999)
    return ResidentProfile(admission_date=admission_date, course_end_date=course_end_date)


def build_progress(required, achieved, is_active=True):
    item = CompetencyItem(category="procedure", is_active=is_active)
    return ItemProgress(item, {"performed": ProgressCount(required, achieved, pending=0)})


@pytest.mark.parametrize(
    ("achieved", "expected"), [(39, "behind"), (40, "on_track"), (60, "on_track"), (61, "ahead")]
)
def test_status_allows_ten_points_either_way(achieved, expected):
    assert calculate_pace(build_resident(500), [build_progress(100, achieved)]).status == expected


def test_any_gap_is_behind_after_the_course():
    assert calculate_pace(build_resident(1000), [build_progress(100, 99)]).status == "behind"


@pytest.mark.parametrize(("elapsed_days", "expected"), [(-5, 0), (290, 29), (2000, 100)])
def test_elapsed_share_stays_within_the_course(elapsed_days, expected):
    pace = calculate_pace(build_resident(elapsed_days), [build_progress(1, 0)])

    assert pace.elapsed_percent == expected


def test_five_largest_shortfalls_come_first():
    module = [build_progress(20, achieved) for achieved in (6, 0, 3, 9, 1, 2)]

    pace = calculate_pace(build_resident(500), module)

    assert [item.shortfall for item in pace.lagging_items] == [10, 9, 8, 7, 4]


def test_item_on_schedule_or_inactive_is_not_lagging():
    module = [build_progress(20, 10), build_progress(20, 0, is_active=False)]

    assert calculate_pace(build_resident(500), module).lagging_items == []


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(499, 0), (501, 1)])
def test_single_required_case_lags_from_the_middle_of_the_course(elapsed_days, expected_count):
    pace = calculate_pace(build_resident(elapsed_days), [build_progress(1, 0)])

    assert len(pace.lagging_items) == expected_count


def test_surplus_in_one_role_does_not_hide_another():
    progress = build_progress(2, 50)
    progress.counts["assisted"] = ProgressCount(required=18, achieved=0, pending=0)

    [item] = calculate_pace(build_resident(500), [progress]).lagging_items

    assert (item.achieved_count, item.expected_count) == (2, 10)


def test_empty_module_has_no_pace():
    assert calculate_pace(build_resident(500), []) is None
