from rest_framework.throttling import UserRateThrottle

from countersign.thesis.tests.factories import ThesisItemFactory


def test_json_response_is_not_cacheable(college, create_client):
    response = create_client(college.resident).get("/api/entries")

    assert response["Cache-Control"] == "private, no-store"


def test_download_accepts_a_request_for_its_content_type(college, create_client):
    item = ThesisItemFactory(user=college.resident)

    response = create_client(college.resident).get(
        f"/api/thesis-items/{item.id}/versions/1/file", headers={"Accept": "application/pdf"}
    )

    assert (response.status_code, response["Content-Type"]) == (200, "application/pdf")


def test_rate_limit_counts_the_address_that_the_proxy_appended(create_client, monkeypatch):
    monkeypatch.setitem(UserRateThrottle.THROTTLE_RATES, "user", "1/min")
    forwarded_addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]

    responses = [
        create_client().post("/api/auth/login", headers={"X-Forwarded-For": addresses})
        for addresses in forwarded_addresses
    ]

    assert [response.status_code for response in responses] == [422, 422, 429]
