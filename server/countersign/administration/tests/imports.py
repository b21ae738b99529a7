"""Helpers for the tests of both importers."""

from django.core.files.uploadedfile import SimpleUploadedFile


def upload_file(client, path, content, **fields):
    file = SimpleUploadedFile("list", content.encode() if isinstance(content, str) else content)
    return client.post(path, {"file": file, "is_confirmed": True, **fields}, format="multipart")


def get_outcomes(response):
    return [row["outcome"] for row in response.json()["rows"]]


def get_messages(response):
    return [message for row in response.json()["rows"] for message in row["messages"]]
