from typing import Any

from rest_framework import serializers

from countersign.core.uploads.validation import validate_upload


class UploadField(serializers.FileField):
    """A PDF, JPG or PNG from UploadParser. Its validated value is an `Upload`."""

    default_error_messages = {
        "required": "Choose a file.",
        "invalid": "Choose a file.",
        "empty": "This file is empty.",
    }

    def to_internal_value(self, data: Any) -> Any:
        return validate_upload(super().to_internal_value(data))
