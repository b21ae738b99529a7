from countersign.thesis.tests.factories import build_file


def post_item(client, file=None, **fields):
    body = {"category": "synopsis", "title": "Drains", "file": file or build_file(), **fields}
    return client.post("/api/thesis-items", body, format="multipart")


def post_version(client, item_id, file=None, **fields):
    body = {"file": file or build_file(), **fields}
    return client.post(f"/api/thesis-items/{item_id}/versions", body, format="multipart")


def get_file(client, item_id, number=1):
    return client.get(f"/api/thesis-items/{item_id}/versions/{number}/file")
