from typing import Any

import environ

# A download larger than this is buffered in a temporary file instead of in memory.
MAX_BUFFER_BYTES = 1024 * 1024


def build_storage_settings(env: environ.Env) -> dict[str, dict[str, Any]]:
    """Selects an S3-compatible store when `S3_BUCKET` is set, and otherwise the server's disk."""
    bucket_name = env.str("S3_BUCKET", default="")
    if not bucket_name:
        return {"default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}}
    options = {
        "bucket_name": bucket_name,
        "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
        "region_name": env.str("S3_REGION", default="") or None,
        "access_key": env.str("S3_ACCESS_KEY_ID"),
        "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
        "max_memory_size": MAX_BUFFER_BYTES,
    }
    return {"default": {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": options}}
