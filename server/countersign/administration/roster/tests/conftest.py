import csv
from functools import partial
from io import StringIO

import pytest

from countersign.administration.tests.imports import upload_file


@pytest.fixture
def import_file(college, create_client):
    return partial(upload_file, create_client(college.admin), "/api/roster/import")


@pytest.fixture
def import_rows(import_file):
    """Returns a function that imports dictionaries of cells by heading as one CSV file."""

    def send_roster(*rows, **fields):
        output = StringIO()
        writer = csv.DictWriter(output, list(dict.fromkeys(key for row in rows for key in row)))
        writer.writeheader()
        writer.writerows(rows)
        return import_file(output.getvalue(), **fields)

    return send_roster
