"""Request and response schemas of sign-in and the account."""

from typing import Any

from email_validator import EmailNotValidError, validate_email
from marshmallow import ValidationError, fields

from faircatch.accounts.models import Plan
from faircatch.schemas import ApiSchema, Text
from faircatch.text import remove_invisible_characters

MAX_EMAIL_LENGTH = 254
MAX_CODE_INPUT_LENGTH = 32


def normalize_email(text: str) -> str:
    """Return the lower-case ASCII address in `text`, which may be `Name <address>`.

    Raises:
        EmailNotValidError: `text` holds no syntactically valid address.
    """
    address = validate_email(
        remove_invisible_characters(text).strip().lower().removeprefix("mailto:"),
        allow_display_name=True,
        allow_smtputf8=False,
        # Deliverability is left to the mail server: no DNS query, and `.test` is valid syntax.
        check_deliverability=False,
        test_environment=True,
    )
    return str(address.ascii_email)


class EmailAddress(fields.String):
    """Loads the normalized form of an address."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs)
        if len(text) > MAX_EMAIL_LENGTH:
            raise ValidationError(f"Longer than maximum length {MAX_EMAIL_LENGTH}.")
        try:
            return normalize_email(text)
        except EmailNotValidError as error:
            raise ValidationError("Not a valid e-mail address.") from error


class Digits(Text):
    """Loads only the digits of a text, as ASCII, so that a pasted `123 456` equals `123456`."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs)
        return "".join(str(int(char)) for char in text if char.isdecimal())


class CodeRequestSchema(ApiSchema):
    email = EmailAddress(metadata={"format": "email"})


class CodeVerificationSchema(CodeRequestSchema):
    code = Digits(max_length=MAX_CODE_INPUT_LENGTH)


class TokenPairSchema(ApiSchema):
    access_token = fields.String()
    refresh_token = fields.String()
    user_id = fields.UUID()


class AccountSchema(ApiSchema):
    id = fields.UUID()
    email = fields.String()
    plan = fields.Enum(Plan, by_value=fields.String)
    ai_uses_in_period = fields.Integer()
    ai_use_limit = fields.Integer(metadata={"description": "0 on the free plan."})
    period_start = fields.AwareDateTime(allow_none=True)
    period_end = fields.AwareDateTime(allow_none=True)
    billing_account_id = fields.UUID()
