"""Applies random sequences of requests, and compares the database with a model of the rules."""

from dataclasses import dataclass, field
from datetime import date

from django.db import transaction
from hypothesis import HealthCheck, seed, settings, strategies
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from countersign.logbook.models import EntryEvent, LogEntry, MonthlyVerification
from countersign.logbook.selectors.progress import get_competency_progress
from countersign.logbook.tests.month_factories import MonthFactory

MONTHS = [date(2026, 11, 1), date(2026, 12, 1)]
EDITABLE_STATUSES = ("draft", "returned")

months = strategies.sampled_from(MONTHS)
reviewers = strategies.sampled_from(["guide", "hod"])


@dataclass
class ExpectedEntry:
    """`status` is also "withdrawn" or "deleted"."""

    id: str
    month: date
    status: str = "draft"
    revision: int = 1
    history: list[str] = field(default_factory=list)

    def change_status(self, status, action=None):
        self.status = status
        self.revision += 1
        self.history += [action] if action else []


class LogbookMachine(RuleBasedStateMachine):
    entries = Bundle("entries")

    def __init__(self, college, clients):
        super().__init__()
        self.college, self.clients = college, clients
        self.savepoint_id = transaction.savepoint()
        self.month_ids = {day: MonthFactory(user=college.resident, month=day).id for day in MONTHS}
        self.signers = {month: set() for month in MONTHS}
        self.expected_entries = []

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint_id)

    def send_write(self, actor, method, entry, suffix, allowed_statuses, **body):
        """Returns whether the write succeeded, which it must exactly in `allowed_statuses`."""
        body = {"revision": entry.revision, **body}
        response = getattr(self.clients[actor], method)(f"/api/entries/{entry.id}{suffix}", body)
        is_allowed = entry.status in allowed_statuses and body["revision"] == entry.revision
        assert response.status_code in ((200, 204) if is_allowed else (403, 409))
        return is_allowed

    def filter_entries(self, *statuses):
        return [entry for entry in self.expected_entries if entry.status in statuses]

    def sign_if_reviewed(self, month, signer):
        if all(entry.month != month for entry in self.filter_entries("submitted")):
            self.signers[month].add(signer)

    @initialize(target=entries, entry_months=strategies.tuples(months, months, months))
    def create_entries(self, entry_months):
        for month in entry_months:
            content = {"type": "procedure", "role": "performed", "activity_date": month}
            response = self.clients["resident"].post(
                "/api/entries", {**content, "competency_id": self.college.competency.id}
            )
            self.expected_entries.append(ExpectedEntry(response.json()["id"], month))
        for entry in self.expected_entries[1:]:
            self.submit_entry(entry)
        return multiple(*self.expected_entries)

    @rule(entry=entries)
    def submit_entry(self, entry):
        if self.send_write("resident", "post", entry, "/submit", EDITABLE_STATUSES):
            entry.change_status(
                "submitted", "submitted" if entry.status == "draft" else "resubmitted"
            )
            self.signers[entry.month].clear()

    @rule(entry=entries, month=months)
    def change_date(self, entry, month):
        if self.send_write("resident", "patch", entry, "", EDITABLE_STATUSES, activity_date=month):
            entry.change_status(entry.status)
            entry.month = month

    @rule(entry=entries)
    def delete_entry(self, entry):
        if self.send_write("resident", "delete", entry, "", ["draft"]):
            entry.change_status("deleted")

    @rule(entry=entries)
    def withdraw_entry(self, entry):
        if self.send_write("resident", "post", entry, "/withdraw", ["returned"]):
            entry.change_status("withdrawn", "withdrawn")

    @rule(entry=entries, reviewer=reviewers, is_returned=strategies.booleans())
    def review_entry(self, entry, reviewer, is_returned):
        suffix, status = ("/return", "returned") if is_returned else ("/verify", "verified")
        if self.send_write(reviewer, "post", entry, suffix, ["submitted"], score=4, comment="Seen"):
            entry.change_status(status, status)
            if reviewer == "hod":
                self.sign_if_reviewed(entry.month, "hod")

    @rule(entry=entries)
    def verify_other_revision(self, entry):
        revision = entry.revision + 1
        self.send_write("hod", "post", entry, "/verify", ["submitted"], score=4, revision=revision)

    @rule(entry=entries)
    def reopen_entry(self, entry):
        if self.send_write("hod", "post", entry, "/reopen", ["verified"], reason="Wrong date"):
            entry.change_status("returned", "reopened")
            self.signers[entry.month].clear()

    @rule()
    def bulk_verify_entries(self):
        visible_entries = self.filter_entries("submitted", "returned", "verified", "withdrawn")
        selection = [{"id": entry.id, "revision": entry.revision} for entry in visible_entries]
        self.clients["hod"].post("/api/entries/bulk-verify", {"entries": selection})
        for entry in self.filter_entries("submitted"):
            entry.change_status("verified", "bulk_verified")
            self.sign_if_reviewed(entry.month, "hod")

    @rule(month=months, reviewer=reviewers)
    def sign_off_month(self, month, reviewer):
        body = {"ids": [self.month_ids[month]]}
        self.clients[reviewer].post("/api/monthly-verifications/sign-off", body)
        self.sign_if_reviewed(month, reviewer)

    @invariant()
    def check_entries(self):
        stored_entries = {
            entry.id: ExpectedEntry(
                str(entry.id),
                entry.activity_date,
                "withdrawn" if entry.withdrawn_at else entry.status,
                entry.revision,
            )
            for entry in LogEntry.objects.order_by("created_at")
        }
        for event in EntryEvent.objects.order_by("created_at"):
            stored_entries[event.entry_id].history.append(event.action)
        assert list(stored_entries.values()) == [
            entry for entry in self.expected_entries if entry.status != "deleted"
        ]

    @invariant()
    def check_months(self):
        for verification in MonthlyVerification.objects.all():
            signers = self.signers[verification.month]
            assert (verification.status == "done") == ("hod" in signers)
            assert bool(verification.guide_signed_off_at) == ("guide" in signers)

    @invariant()
    def check_progress(self):
        resident = self.college.resident.resident_profile
        [progress] = get_competency_progress([resident])[resident.pk]
        assert progress.counts["performed"].achieved == len(self.filter_entries("verified"))
        assert progress.counts["performed"].pending == len(self.filter_entries("submitted"))


def test_entries_and_months_follow_the_model(college, create_client):
    clients = {name: create_client(getattr(college, name)) for name in ("resident", "guide", "hod")}

    @seed(1)
    def create_machine():
        return LogbookMachine(college, clients)

    run_state_machine_as_test(
        create_machine,
        settings=settings(
            max_examples=12,
            stateful_step_count=20,
            database=None,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
