"""Requests that several test modules send."""

from datetime import date

DECEMBER_DAY = date(2026, 12, 10)


def post_decision(client, entry, action, **body):
    return client.post(f"/api/entries/{entry.id}/{action}", {"revision": entry.revision, **body})


def post_bulk_verification(client, entries, **body):
    selection = [{"id": entry.id, "revision": entry.revision} for entry in entries]
    return client.post("/api/entries/bulk-verify", {"entries": selection, **body})


def post_feedback(client, entry, **content):
    return client.post("/api/feedback", {"target_type": "entry", "target_id": entry.id, **content})


def post_sign_off(client, *months):
    ids = [month.id for month in months]
    return client.post("/api/monthly-verifications/sign-off", {"ids": ids})


def post_submission(client, activity_date):
    entry = {"type": "seminar", "title": "Fluids", "status": "submitted"}
    return client.post("/api/entries", {**entry, "activity_date": activity_date})


def get_thread(client, entry):
    return client.get(f"/api/entries/{entry.id}/thread").data
