import re
from typing import Any

from rest_framework import serializers

from countersign.core.serializers import TitleField
from countersign.core.spreadsheets.text import clean_text
from countersign.curriculum.models import MAX_CODE_LENGTH

MAX_REQUIRED_COUNT = 9_999
DASHES = re.compile("[\u2010-\u2015]")


class ItemCodeField(serializers.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_CODE_LENGTH, **options)

    def to_internal_value(self, data: Any) -> str:
        return DASHES.sub("-", super().to_internal_value(data)).upper()


class ItemTitleField(TitleField):
    """Normalises a title as the file import does, so that an exported title compares equal."""

    def to_internal_value(self, data: Any) -> str:
        title = clean_text(super().to_internal_value(data))
        if not title:
            self.fail("blank")
        return title


class RequiredCountField(serializers.IntegerField):
    default_error_messages = dict.fromkeys(
        ["invalid", "min_value", "max_value"], f"Enter a number from 0 to {MAX_REQUIRED_COUNT:,}."
    )

    def __init__(self, **options: Any) -> None:
        super().__init__(min_value=0, max_value=MAX_REQUIRED_COUNT, **options)
