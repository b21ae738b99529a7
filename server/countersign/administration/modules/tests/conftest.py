from functools import partial

import pytest

from countersign.administration.tests.imports import upload_file


@pytest.fixture
def client(college, create_client):
    return create_client(college.admin)


@pytest.fixture
def module_path(college):
    return f"/api/modules/{college.competency.specialty_id}"


@pytest.fixture
def item_path(college, module_path):
    return f"{module_path}/items/{college.competency.id}"


@pytest.fixture
def import_file(client, module_path):
    return partial(upload_file, client, f"{module_path}/file-import")


@pytest.fixture
def import_dataset(client, module_path):
    return partial(client.post, f"{module_path}/dataset-import", {"is_confirmed": True})


@pytest.fixture
def get_items(client, module_path):
    """Returns a function that fetches the module's items by code."""
    return lambda: {item["code"]: item for item in client.get(module_path).json()["items"]}


@pytest.fixture
def edit_item(client, module_path, get_items):
    def send_item_update(code, **values):
        return client.patch(f"{module_path}/items/{get_items()[code]['id']}", values)

    return send_item_update
