import re

import pytest

from countersign.accounts.models import User


@pytest.fixture
def read_code(mailoutbox):
    """Returns a function that reads the one-time code in the latest email."""
    return lambda: re.search(r"\d{6}", mailoutbox[-1].body).group()


@pytest.fixture
def applicant(db):
    """A resident who has verified their email and has no profile."""
    return User.objects.create(email="new@example.edu", mobile="+919876543210", role="resident")
