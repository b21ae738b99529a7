import pytest


@pytest.fixture
def admin_api(college, create_client):
    """An API client that is signed in as the admin of `college`."""
    return create_client(college.admin)
