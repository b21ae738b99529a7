from uuid import uuid4

import pytest
from django.utils import timezone

from countersign.logbook.tests.factories import EntryFactory
from countersign.reviews.selectors.feedback import extract_phrases
from countersign.reviews.tests.requests import get_thread, post_decision, post_feedback

OUTSIDERS = ["unlinked_resident", "unlinked_guide", "other_department_hod", "admin"]


@pytest.fixture
def entry(college):
    return EntryFactory(user=college.resident)


def test_thread_holds_feedback_from_several_faculty_in_order(college, create_client, entry):
    post_feedback(create_client(college.co_guide), entry, strengths="Calm")
    post_decision(create_client(college.guide), entry, "verify", score=4, strengths="Neat")
    post_feedback(create_client(college.hod), entry, strengths="Prepared")

    thread = get_thread(create_client(college.resident), entry)

    assert [
        (item["actor_role_label"], item["action"], item["feedback"]["strengths"]) for item in thread
    ] == [
        ("Co-guide", None, "Calm"),
        ("Guide", "verified", "Neat"),
        ("Head of department", None, "Prepared"),
    ]


def test_feedback_leaves_the_entry_unchanged(college, create_client, entry):
    assert post_feedback(create_client(college.co_guide), entry, score=2).status_code == 201

    entry.refresh_from_db()
    assert (entry.status, entry.score, entry.revision) == ("submitted", None, 1)


def test_feedback_alerts_the_resident_without_its_text(college, create_client, entry):
    post_feedback(create_client(college.co_guide), entry, comment="Perforation was missed")

    assert college.resident.notifications.get().body == (
        "Dr. Priya Deshmukh gave feedback on your procedure entry of 8 Jan 2027."
    )


def test_retried_feedback_is_stored_once(college, create_client, entry):
    client, mutation_id = create_client(college.guide), uuid4()

    post_feedback(client, entry, score=4, mutation_id=mutation_id)
    post_feedback(client, entry, score=4, mutation_id=mutation_id)

    assert entry.feedback.count() == 1


def test_empty_feedback_is_refused(college, create_client, entry):
    response = post_feedback(create_client(college.guide), entry, score=None, strengths=" ")

    assert response.data["message"] == "Give a score or write some feedback."


def test_feedback_over_the_length_limit_is_refused(college, create_client, entry):
    response = post_feedback(create_client(college.guide), entry, strengths="a" * 4001)

    assert list(response.data["fields"]) == ["strengths"]


def test_withdrawn_entry_takes_no_feedback(college, create_client):
    entry = EntryFactory(user=college.resident, status="returned", withdrawn_at=timezone.now())

    assert post_feedback(create_client(college.guide), entry, score=4).status_code == 409


@pytest.mark.parametrize("account", ["resident", *OUTSIDERS])
def test_only_linked_faculty_give_feedback(college, create_client, entry, account):
    client = create_client(getattr(college, account))

    assert post_feedback(client, entry, score=5).status_code == 403


@pytest.mark.parametrize("account", OUTSIDERS)
@pytest.mark.parametrize("path", ["entries/{}/thread", "feedback?target_id={}", "reviews/{}"])
def test_outsider_cannot_read_a_review(college, create_client, entry, account, path):
    client = create_client(getattr(college, account))

    assert client.get(f"/api/{path.format(entry.id)}").status_code == 403


def test_list_filters_by_target(college, create_client, entry):
    post_feedback(create_client(college.guide), entry, score=4)
    post_feedback(create_client(college.guide), EntryFactory(user=college.resident), score=2)

    response = create_client(college.resident).get(
        f"/api/feedback?target_type=entry&target_id={entry.id}"
    )

    assert [feedback["score"] for feedback in response.data["results"]] == [4]


@pytest.mark.parametrize("path", ["/api/feedback", "/api/entries/{}/thread"])
def test_query_count_does_not_grow_with_feedback(
    college, create_client, count_queries, entry, path
):
    client = create_client(college.guide)
    post_feedback(client, entry, score=4)
    initial_query_count = count_queries(client, path.format(entry.id))

    post_feedback(create_client(college.co_guide), entry, score=4)
    post_decision(create_client(college.hod), entry, "verify", score=4)

    assert count_queries(client, path.format(entry.id)) == initial_query_count


def test_phrases_are_the_reviewers_own_with_the_newest_first(college, create_client, entry):
    client = create_client(college.guide)
    post_feedback(client, entry, strengths="Calm", improvements="Tie square knots")
    post_feedback(create_client(college.hod), entry, strengths="Punctual")
    post_decision(client, entry, "return", strengths="Neat", comment="Add the findings")

    assert client.get("/api/feedback/phrases").data == {
        "strengths": ["Neat", "Calm"],
        "improvements": ["Tie square knots"],
        "comment": ["Add the findings"],
    }


@pytest.mark.parametrize(
    ("texts", "expected_phrases"),
    [
        (["Calm. Neat closure.", "calm"], ["Calm", "Neat closure"]),
        (["Use 0.5% bupivacaine\nAsk Dr. Rao"], ["Use 0.5% bupivacaine", "Ask Dr. Rao"]),
        (["a" * 61], []),
        (list("ABCDEFG"), list("ABCDEF")),
    ],
)
def test_phrases_are_a_few_distinct_short_sentences(texts, expected_phrases):
    assert extract_phrases(texts) == expected_phrases
