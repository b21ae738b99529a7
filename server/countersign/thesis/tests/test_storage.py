import re
from datetime import timedelta
from unittest.mock import Mock
from urllib.parse import quote

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from countersign.core.uploads.storage import list_marker_names
from countersign.reminders.tasks import run_cleanup_job
from countersign.thesis import services
from countersign.thesis.models import ThesisItem
from countersign.thesis.tests.factories import ThesisItemFactory, build_file
from countersign.thesis.tests.requests import get_file, post_item, post_version
from dev.sample_files import build_image, build_pdf


def test_every_version_can_be_downloaded(client, list_stored_paths):
    contents = [build_pdf("First"), build_pdf("Second")]
    item_id = post_item(client, build_file(content=contents[0])).json()["id"]
    post_version(client, item_id, build_file(content=contents[1]))

    assert [get_file(client, item_id, number).getvalue() for number in (1, 2)] == contents
    assert len(list_stored_paths()) == 2


def test_download_is_streamed_with_its_type_and_length(client, list_stored_paths):
    item = post_item(client, build_file("Poster.png", build_image("PNG"))).json()

    response = get_file(client, item["id"])

    assert response.streaming
    assert response["Content-Type"] == "image/png"
    assert response["Cache-Control"] == "private, no-store"
    assert (
        int(response["Content-Length"]) == len(response.getvalue()) == item["versions"][0]["size"]
    )


def test_file_name_does_not_choose_the_storage_path(client, list_stored_paths):
    post_item(client, build_file(quote("../../outside.pdf", safe="")))

    [path] = list_stored_paths()
    assert re.fullmatch(r"thesis/[0-9a-f]{2}/[0-9a-f]{32}\.pdf", path)


@pytest.mark.parametrize(("elapsed_hours", "expected_file_count"), [(23, 1), (25, 0)])
def test_cleanup_removes_the_file_of_a_failed_request_after_a_day(
    client, list_stored_paths, monkeypatch, time_machine, elapsed_hours, expected_file_count
):
    monkeypatch.setattr(services, "send_alerts", Mock(side_effect=RuntimeError))
    with pytest.raises(RuntimeError):
        post_item(client)
    time_machine.shift(timedelta(hours=elapsed_hours))

    run_cleanup_job()

    assert len(list_stored_paths()) == len(list_marker_names()) == expected_file_count


def test_cleanup_keeps_a_marked_file_whose_row_was_committed(
    college, list_stored_paths, time_machine
):
    item = ThesisItemFactory(user=college.resident)
    assert len(list_marker_names()) == 1
    time_machine.shift(timedelta(days=2))

    run_cleanup_job()

    assert (list_stored_paths(), list_marker_names()) == ([item.versions.get().file_path], [])


def test_cleanup_keeps_a_file_that_a_restored_database_does_not_know(
    client, list_stored_paths, time_machine
):
    post_item(client)
    ThesisItem.objects.all().delete()
    time_machine.shift(timedelta(days=2))

    run_cleanup_job()

    assert len(list_stored_paths()) == 1


def test_cleanup_finishes_an_interrupted_delete(client, college, list_stored_paths, time_machine):
    services.delete_item(college.resident, post_item(client).json()["id"])
    time_machine.shift(timedelta(days=2))

    run_cleanup_job()

    assert list_stored_paths() == []


def test_delete_removes_the_files_of_that_item_only(client, college, list_stored_paths):
    item, other_item = ThesisItemFactory.create_batch(2, user=college.resident)
    post_version(client, item.id)

    assert client.delete(f"/api/thesis-items/{item.id}").status_code == 204
    assert list_stored_paths() == [other_item.versions.get().file_path]


def test_failed_delete_keeps_the_files(client, college, list_stored_paths, monkeypatch):
    item = ThesisItemFactory(user=college.resident)
    monkeypatch.setattr(ThesisItem, "delete", Mock(side_effect=RuntimeError))
    client.raise_request_exception = False

    assert client.delete(f"/api/thesis-items/{item.id}").status_code == 500
    assert list_stored_paths() == [item.versions.get().file_path]


@pytest.mark.usefixtures("db", "list_stored_paths")
def test_cleanup_ignores_a_file_that_is_not_a_marker():
    path = default_storage.save("pending/.DS_Store", ContentFile(b""))

    run_cleanup_job()

    assert default_storage.exists(path)
