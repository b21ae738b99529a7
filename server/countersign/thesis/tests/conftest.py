import boto3
import environ
import pytest
from moto import mock_aws

from config.settings.storage import build_storage_settings

S3_VARIABLES = {
    "S3_BUCKET": "countersign-test",
    "S3_REGION": "us-east-1",
    "S3_ENDPOINT_URL": "",
    "S3_ACCESS_KEY_ID": "testing",
    "S3_SECRET_ACCESS_KEY": "testing",
    "AWS_EC2_METADATA_DISABLED": "true",
    "AWS_IGNORE_CONFIGURED_ENDPOINT_URLS": "true",
}


@pytest.fixture
def client(college, create_client):
    return create_client(college.resident)


@pytest.fixture(params=["disk", "s3"])
def list_stored_paths(request, settings, monkeypatch, tmp_path):
    """Runs the test on each storage backend. Returns a function that lists the stored files."""
    if request.param == "disk":
        monkeypatch.delenv("S3_BUCKET", raising=False)
        settings.MEDIA_ROOT = tmp_path
        settings.STORAGES = build_storage_settings(environ.Env())
        yield lambda: [str(path.relative_to(tmp_path)) for path in tmp_path.rglob("*.*")]
        return

    for name, value in S3_VARIABLES.items():
        monkeypatch.setenv(name, value)
    with mock_aws():
        bucket = boto3.resource("s3", "us-east-1").create_bucket(Bucket=S3_VARIABLES["S3_BUCKET"])
        settings.STORAGES = build_storage_settings(environ.Env())
        yield lambda: [file.key for file in bucket.objects.filter(Prefix="thesis/")]
