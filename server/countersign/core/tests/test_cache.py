import pytest
from django.core.cache import cache

from countersign.core.cache import local_cache
from countersign.logbook.tests.factories import EntryFactory
from countersign.notifications.tests.servers import HOST, reserve_port


@pytest.fixture(autouse=True)
def _use_unreachable_redis(settings):
    local_cache.clear()
    with reserve_port() as port:
        backend = "countersign.core.cache.FallbackRedisCache"
        settings.CACHES = {"default": {"BACKEND": backend, "LOCATION": f"redis://{HOST}:{port}"}}
        yield


def test_review_succeeds_during_a_redis_outage(college, create_client):
    entry = EntryFactory(user=college.resident)

    response = create_client(college.guide).post(
        f"/api/entries/{entry.id}/verify", {"revision": entry.revision, "score": 4}
    )

    assert response.status_code == 200


def test_values_are_kept_in_memory_during_a_redis_outage():
    cache.set("attempts", 3)

    assert cache.get("attempts") == 3


def test_redis_is_not_retried_by_every_call(caplog):
    cache.get("first")
    cache.get("second")

    assert len(caplog.records) == 1
