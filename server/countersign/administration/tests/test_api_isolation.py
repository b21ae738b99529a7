import re

import pytest
from django.apps import apps
from rest_framework.schemas.generators import EndpointEnumerator

from countersign.accounts.models import User
from countersign.administration.admin_log import record_admin_action
from countersign.administration.tests.helpers import get_log, remove_password, revoke_approval
from dev.demo.loader import load_demo_data

LOGBOOK_APPS = {"appraisals", "logbook", "postings", "reports", "reviews", "thesis"}

# `{name}` is the id of that record of the sample college.
RECORD_REQUESTS = [
    ("get", "people/{resident}", {}),
    ("patch", "people/{resident}", {"full_name": "Changed"}),
    ("post", "people/{unlinked_resident}/approve", {}),
    ("post", "people/{unlinked_resident}/decline", {"reason": "Unknown."}),
    ("post", "people/{guide}/disable", {}),
    ("post", "people/{guide}/enable", {}),
    ("post", "people/{guide}/move-residents", {"successor_id": "{hod}"}),
    ("post", "people/{unlinked_guide}/resend-invitation", {}),
    ("post", "people/link-guide", {"resident_ids": ["{resident}"], "faculty_id": "{hod}"}),
    ("post", "people/link-co-guide", {"resident_ids": ["{resident}"], "faculty_id": "{hod}"}),
    ("post", "people/unlink-co-guide", {"resident_ids": ["{resident}"], "faculty_id": "{hod}"}),
    ("get", "departments/{department}", {}),
    ("put", "departments/{department}", {"name": "Changed"}),
    ("delete", "departments/{department}", {}),
    ("put", "departments/{department}/hod", {"faculty_id": "{guide}"}),
    ("put", "departments/{other_department}/specialties/{specialty}", {}),
    ("delete", "departments/{department}/specialties/{specialty}", {}),
]
LIST_PATHS = ["people", "people/counts", "departments", "college/overview", "admin-log"]
COLLEGE_REQUESTS = [
    *(("get", path, {}) for path in LIST_PATHS),
    ("post", "people/invite-admin", {"full_name": "Sunita Pawar", "email": "s@example.edu"}),
    ("post", "departments", {"name": "Anatomy"}),
    ("put", "college/privacy-contact", {"privacy_contact": "dean@example.edu"}),
]


@pytest.fixture
def send_request(college, create_client):
    """Returns a function that sends a request about `college` and returns its status code."""
    revoke_approval(college.unlinked_resident)
    remove_password(college.unlinked_guide)
    ids = {name: record.id for name, record in vars(college).items()}

    def insert_ids(value):
        if isinstance(value, list):
            return [insert_ids(item) for item in value]
        return value.format(**ids, specialty=college.competency.specialty_id)

    def send_user_request(user, method, path, body):
        data = {name: insert_ids(value) for name, value in body.items()}
        return getattr(create_client(user), method)(f"/api/{insert_ids(path)}", data).status_code

    return send_user_request


@pytest.mark.parametrize(("method", "path", "body"), RECORD_REQUESTS)
def test_only_the_own_admin_reaches_a_record(
    college, other_college, send_request, method, path, body
):
    assert (send_request(other_college.admin, method, path, body), get_log()) == (403, [])
    assert send_request(college.admin, method, path, body) in (200, 204, 409)


@pytest.mark.parametrize("role", ["resident", "guide", "hod"])
def test_other_roles_reach_no_admin_route(college, send_request, role):
    requests = RECORD_REQUESTS + COLLEGE_REQUESTS

    assert {send_request(getattr(college, role), *request) for request in requests} == {403}


@pytest.mark.parametrize("path", LIST_PATHS)
def test_another_college_does_not_affect_a_list(request, admin_api, path):
    expected_body = admin_api.get(f"/api/{path}").json()

    other_college = request.getfixturevalue("other_college")
    revoke_approval(other_college.unlinked_guide)
    record_admin_action(other_college.admin, "Created the department Anatomy")

    assert admin_api.get(f"/api/{path}").json() == expected_body


def test_admin_reaches_no_logbook_route_of_the_own_college(create_client):
    """Tries every route of `LOGBOOK_APPS` with the id of one record of each of their tables."""
    load_demo_data()
    client = create_client(User.objects.filter(role="admin").earliest("created_at"))
    models = [model for model in apps.get_models() if model._meta.app_label in LOGBOOK_APPS]
    records = [User.objects.filter(role="resident").earliest("created_at")]
    records += [record for model in models for record in model.objects.all()[:1]]
    requests = {
        (method, re.sub(r"{\w+}", "1", re.sub(r"{\w*id}", str(record.pk), path)))
        for path, method, view in EndpointEnumerator().get_api_endpoints()
        if view.cls.__module__.split(".")[1] in LOGBOOK_APPS
        for record in records
    }

    assert ("GET", "/api/entries") in requests
    assert [request for request in requests if client.generic(*request).status_code != 403] == []
