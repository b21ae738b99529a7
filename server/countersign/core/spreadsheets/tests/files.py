"""Builds spreadsheet files for tests."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook, load_workbook


def build_xlsx(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    return save_workbook(workbook)


def open_workbook(content):
    return load_workbook(BytesIO(content))


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def replace_in_part(content, part_name, old, new):
    output = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(output, "w", ZIP_DEFLATED) as copy:
        assert old in source.read(part_name)
        for name in source.namelist():
            data = source.read(name)
            copy.writestr(name, data.replace(old, new) if name == part_name else data)
    return output.getvalue()
