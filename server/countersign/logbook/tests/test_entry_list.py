from countersign.logbook.models import LogEntry
from countersign.logbook.tests.factories import EntryFactory


def get_titles(response):
    return [entry["title"] for entry in response.data["results"]]


def test_next_page_skips_nothing_after_earlier_entries_are_reviewed(college, create_client):
    for title in "ABCD":
        EntryFactory(user=college.resident, title=title)
    client = create_client(college.guide)
    first_page = client.get("/api/entries?status=submitted&ordering=oldest&page_size=2")
    LogEntry.objects.filter(title__in=get_titles(first_page)).update(status="returned")

    assert get_titles(client.get(first_page.data["next"])) == ["C", "D"]


def test_faculty_list_omits_drafts(college, create_client):
    EntryFactory(user=college.resident, status="draft")

    assert get_titles(create_client(college.hod).get("/api/entries")) == []


def test_query_count_does_not_grow_with_entries(college, create_client, count_queries):
    client = create_client(college.hod)
    EntryFactory(user=college.resident, competency=college.competency)
    initial_query_count = count_queries(client, "/api/entries")

    EntryFactory.create_batch(3, user=college.unlinked_resident, competency=college.competency)

    assert count_queries(client, "/api/entries") == initial_query_count
