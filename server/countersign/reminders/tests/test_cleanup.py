from datetime import timedelta
from uuid import uuid4

import pytest

from countersign.accounts.models import OneTimeCode, Registration, Session
from countersign.core.models import AppliedMutation
from countersign.notifications.models import DeviceToken, OutgoingEmail, StoredPushMessage
from countersign.notifications.tests.factories import NotificationFactory
from countersign.reminders.tasks import run_cleanup_job


@pytest.fixture(autouse=True)
def _create_rows(college):
    user = college.resident
    session = Session.objects.create(user=user)
    device = DeviceToken.objects.create(user=user, session=session, token="phone")
    StoredPushMessage.objects.create(device=device, notification=NotificationFactory(user=user))
    OneTimeCode.objects.create(email=user.email)
    Registration.objects.create(email="applicant@example.edu")
    OutgoingEmail.objects.create(recipient=user.email)
    AppliedMutation.objects.create(user_id=user.id, mutation_id=uuid4(), response_status=204)


@pytest.mark.parametrize(
    ("model", "retention_period"),
    [
        (OneTimeCode, timedelta(minutes=10)),
        (Registration, timedelta(days=7)),
        (StoredPushMessage, timedelta(days=7)),
        (OutgoingEmail, timedelta(days=30)),
        (Session, timedelta(days=60)),
        (DeviceToken, timedelta(days=60)),
        (AppliedMutation, timedelta(days=90)),
    ],
)
def test_row_is_deleted_only_after_its_retention_period(time_machine, model, retention_period):
    time_machine.shift(retention_period - timedelta(minutes=2))
    run_cleanup_job()
    assert model.objects.count() == 1

    time_machine.shift(timedelta(minutes=4))
    run_cleanup_job()
    assert model.objects.count() == 0
