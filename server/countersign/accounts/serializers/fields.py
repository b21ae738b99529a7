from typing import Any

import phonenumbers
from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from countersign.accounts.models.residents import FIRST_BATCH_YEAR
from countersign.core.serializers import MAX_YEAR

INDIA_COUNTRY_CODE = 91
MOBILE_DIGIT_COUNT = 10


class EmailField(serializers.EmailField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=254, **options)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class MobileField(serializers.CharField):
    """Accepts an Indian number in any common spelling, and returns it as +91 and 10 digits."""

    default_error_messages = {"invalid": "Enter an Indian mobile number: +91 and 10 digits."}

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        # phonenumbers would convert letters to the digits of their keys.
        if any(character.isalpha() for character in text):
            self.fail("invalid")
        try:
            number = phonenumbers.parse(text, "IN")
        except phonenumbers.NumberParseException:
            self.fail("invalid")
        digits = phonenumbers.national_significant_number(number)
        if number.country_code != INDIA_COUNTRY_CODE or len(digits) != MOBILE_DIGIT_COUNT:
            self.fail("invalid")
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class BatchYearField(serializers.IntegerField):
    def __init__(self, **options: Any) -> None:
        super().__init__(
            min_value=FIRST_BATCH_YEAR,
            max_value=MAX_YEAR,
            error_messages={"min_value": f"The batch year must be {FIRST_BATCH_YEAR} or later."},
            **options,
        )


class PasswordField(serializers.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=200, trim_whitespace=False, **options)


class NewPasswordField(PasswordField):
    default_validators = [validate_password]


class RefreshTokenField(serializers.CharField):
    def run_validation(self, data: Any = None) -> RefreshToken:
        encoded_token: Any = super().run_validation(data)
        try:
            return RefreshToken(encoded_token)
        except TokenError as error:
            raise AuthenticationFailed from error
