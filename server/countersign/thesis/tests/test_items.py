import pytest

from countersign.thesis.tests.factories import ThesisItemFactory
from countersign.thesis.tests.requests import get_file, post_item, post_version

SUPERVISORS = ["guide", "co_guide", "hod"]
OUTSIDERS = ["unlinked_resident", "unlinked_guide", "other_department_hod", "admin"]
WRITES = {
    "edit": lambda client, item: client.patch(f"/api/thesis-items/{item.id}", {"title": "New"}),
    "delete": lambda client, item: client.delete(f"/api/thesis-items/{item.id}"),
    "archive": lambda client, item: client.post(f"/api/thesis-items/{item.id}/archive"),
    "upload": lambda client, item: post_version(client, item.id),
}


def list_titles(client, query=""):
    return [item["title"] for item in client.get(f"/api/thesis-items?{query}").json()["results"]]


def test_resident_lists_only_their_items(client, college):
    ThesisItemFactory(user=college.resident, title="Mine")
    ThesisItemFactory(user=college.unlinked_resident)

    assert list_titles(client) == ["Mine"]


def test_review_list_has_undecided_items_longest_waiting_first(college, create_client):
    for status in ["under_review", "accepted", "revise", "uploaded"]:
        ThesisItemFactory(user=college.resident, status=status, title=status)

    titles = list_titles(create_client(college.guide), "awaiting_review=true")

    assert titles == ["under_review", "uploaded"]


def test_hod_filters_by_resident(college, create_client):
    ThesisItemFactory(user=college.resident, title="Selected")
    ThesisItemFactory(user=college.unlinked_resident)

    titles = list_titles(create_client(college.hod), f"resident_id={college.resident.id}")

    assert titles == ["Selected"]


def test_list_query_count_is_constant(college, create_client, count_queries):
    client = create_client(college.hod)
    ThesisItemFactory(user=college.resident)
    expected_count = count_queries(client, "/api/thesis-items")

    ThesisItemFactory.create_batch(5, user=college.unlinked_resident)

    assert count_queries(client, "/api/thesis-items") == expected_count


@pytest.mark.parametrize(
    ("role", "expected"), [("resident", False), ("co_guide", False), ("guide", True), ("hod", True)]
)
def test_detail_says_who_can_decide(college, create_client, role, expected):
    item = ThesisItemFactory(user=college.resident)

    response = create_client(getattr(college, role)).get(f"/api/thesis-items/{item.id}")

    assert response.json()["can_decide"] is expected


@pytest.mark.parametrize("role", SUPERVISORS + OUTSIDERS)
def test_file_is_authorised_like_its_item(college, create_client, role):
    item = ThesisItemFactory(user=college.resident)
    client = create_client(getattr(college, role))
    expected_status = 200 if role in SUPERVISORS else 403

    assert client.get(f"/api/thesis-items/{item.id}").status_code == expected_status
    assert get_file(client, item.id).status_code == expected_status


def test_file_needs_a_session(college, create_client):
    assert get_file(create_client(), ThesisItemFactory(user=college.resident).id).status_code == 401


@pytest.mark.parametrize("number", [2, 10**30])
def test_unknown_version_is_denied(client, college, number):
    assert get_file(client, ThesisItemFactory(user=college.resident).id, number).status_code == 403


@pytest.mark.parametrize("write", WRITES)
@pytest.mark.parametrize("role", ["hod", "unlinked_resident"])
def test_only_the_owner_changes_an_item(college, create_client, role, write):
    item = ThesisItemFactory(user=college.resident)

    assert WRITES[write](create_client(getattr(college, role)), item).status_code == 403


def test_faculty_cannot_create_an_item(college, create_client):
    assert post_item(create_client(college.guide)).status_code == 403


def test_resident_corrects_the_category(client, college):
    item = ThesisItemFactory(user=college.resident)

    body = client.patch(f"/api/thesis-items/{item.id}", {"category": "review"}).json()

    assert (body["category"], body["title"], body["revision"]) == ("review", item.title, 2)


def test_accepted_item_rejects_edit(client, college):
    item = ThesisItemFactory(user=college.resident, status="accepted")

    assert WRITES["edit"](client, item).json()["code"] == "item_accepted"


def test_accepted_item_can_be_archived(client, college):
    item = ThesisItemFactory(user=college.resident, status="accepted")

    assert WRITES["archive"](client, item).json()["archived"] is True


@pytest.mark.parametrize("status", ["uploaded", "under_review", "revise"])
def test_unaccepted_item_cannot_be_archived(client, college, status):
    item = ThesisItemFactory(user=college.resident, status=status)

    assert WRITES["archive"](client, item).json()["code"] == "item_not_accepted"


@pytest.mark.parametrize("write", WRITES)
def test_archived_item_is_read_only(client, college, write):
    response = WRITES[write](client, ThesisItemFactory(user=college.resident, archived=True))

    assert (response.status_code, response.json()["code"]) == (409, "item_archived")
