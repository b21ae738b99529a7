import pytest
from django.utils import timezone

from countersign.curriculum.models import CompetencyItem
from countersign.logbook.selectors.progress import get_competency_progress, summarize_progress
from countersign.logbook.tests.factories import EntryFactory


@pytest.fixture
def get_module(college, create_client):
    return lambda: create_client(college.resident).get("/api/competencies").json()


@pytest.fixture
def create_entry(college):
    defaults = {"user": college.resident, "competency": college.competency, "status": "verified"}
    return lambda **changes: EntryFactory(**defaults | changes)


@pytest.fixture
def create_item(college):
    return lambda code="SAMPLE-02", **counts: CompetencyItem.objects.create(
        college=college.competency.college,
        specialty=college.competency.specialty,
        code=code,
        title="Suturing",
        category="skill",
        count_source="college",
        **counts,
    )


def test_verified_entries_are_achieved_and_submitted_ones_pending(create_entry, get_module):
    for status in ["draft", "submitted", "submitted", "returned", "verified"]:
        create_entry(status=status)

    counts = get_module()["results"][0]["counts"]

    assert counts["performed"] == {"required": 2, "achieved": 1, "pending": 2}


def test_entry_counts_only_toward_its_own_role(create_entry, get_module):
    create_entry(role="assisted")

    counts = get_module()["results"][0]["counts"]

    assert (counts["assisted"]["achieved"], counts["performed"]["achieved"]) == (1, 0)


def test_entry_without_a_role_counts_as_a_session(create_entry, get_module):
    create_entry(type="seminar")

    assert get_module()["results"][0]["counts"]["sessions"]["achieved"] == 1


@pytest.mark.parametrize(
    ("roles", "is_complete"), [(["observed", "observed"], False), (["observed", "assisted"], True)]
)
def test_item_is_complete_when_every_count_is_met(
    create_item, create_entry, get_module, roles, is_complete
):
    item = create_item(required_observed=1, required_assisted=1)
    for role in roles:
        create_entry(competency=item, role=role)

    assert get_module()["results"][1]["is_complete"] is is_complete


def test_summary_caps_each_count_at_its_requirement(create_item, create_entry, get_module):
    create_item(required_observed=1)
    for status in ["verified", "verified", "verified", "submitted"]:
        create_entry(status=status)

    assert get_module()["summary"] == {
        "required": 3,
        "achieved": 2,
        "pending": 0,
        "percent": 66,
        "item_count": 2,
        "complete_item_count": 1,
        "categories": [
            {"category": "procedure", "required": 2, "achieved": 2, "pending": 0},
            {"category": "skill", "required": 1, "achieved": 0, "pending": 0},
        ],
    }


def test_unused_inactive_item_is_omitted(get_module):
    CompetencyItem.objects.update(is_active=False)

    module = get_module()

    assert (module["results"], module["summary"]["percent"]) == ([], 0)


def test_used_inactive_item_is_listed_but_not_totalled(create_entry, get_module):
    create_entry()
    CompetencyItem.objects.update(is_active=False)

    module = get_module()

    assert (module["results"][0]["is_active"], module["summary"]["achieved"]) == (False, 0)


def test_usage_includes_drafts_and_omits_withdrawn_entries(create_entry, get_module):
    create_entry(created_at="2027-01-02T10:00+05:30")
    create_entry(status="draft", created_at="2027-01-05T10:00+05:30")
    create_entry(status="returned", withdrawn_at=timezone.now())

    [item] = get_module()["results"]

    assert (item["use_count"], item["last_used_at"]) == (2, "2027-01-05T10:00:00+05:30")


def test_usage_hides_drafts_from_faculty(college, create_client, create_entry):
    create_entry(status="draft")

    path = f"/api/competencies?resident_id={college.resident.id}"
    [item] = create_client(college.guide).get(path).data["results"]

    assert (item["use_count"], item["last_used_at"]) == (0, None)


@pytest.mark.parametrize(
    ("user_name", "expected_status"),
    [
        ("guide", 200),
        ("co_guide", 200),
        ("hod", 200),
        ("unlinked_guide", 403),
        ("other_department_hod", 403),
        ("unlinked_resident", 403),
        ("admin", 403),
    ],
)
def test_only_linked_faculty_read_progress(college, create_client, user_name, expected_status):
    client = create_client(getattr(college, user_name))

    response = client.get(f"/api/competencies?resident_id={college.resident.id}")

    assert response.status_code == expected_status


def test_query_count_does_not_grow_with_items(
    college, create_client, create_item, create_entry, count_queries
):
    client = create_client(college.resident)
    initial_query_count = count_queries(client, "/api/competencies")

    for code in "ABC":
        create_entry(competency=create_item(code, required_performed=1))

    assert count_queries(client, "/api/competencies") == initial_query_count


def test_residents_of_several_colleges_get_their_own_module_in_two_queries(
    college, other_college, create_entry, django_assert_num_queries
):
    residents = [college.resident.resident_profile, other_college.resident.resident_profile]
    create_entry()

    with django_assert_num_queries(2):
        modules = get_competency_progress(residents)

    summaries = [summarize_progress(modules[resident.pk]) for resident in residents]
    assert [(summary.achieved, summary.required) for summary in summaries] == [(1, 2), (0, 2)]
