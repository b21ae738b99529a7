from io import BytesIO

import pytest
from openpyxl import load_workbook


@pytest.fixture
def download_rows(create_client):
    """Returns a function that downloads a workbook, as a list of row dictionaries per sheet."""

    def download_file(user, path):
        workbook = load_workbook(BytesIO(create_client(user).get(path).getvalue()), data_only=True)
        rows_by_sheet = {}
        for sheet in workbook:
            header, *rows = sheet.values
            rows_by_sheet[sheet.title] = [dict(zip(header, row, strict=True)) for row in rows]
        return rows_by_sheet

    return download_file
