"""Field types of the account forms."""

import unicodedata
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from basta.core.errors import FieldValueError
from basta.core.fields import SingleLineText

MAX_DISPLAY_NAME_LENGTH = 50
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
RESET_CODE_LENGTH = 8
MAX_EMAIL_INPUT_LENGTH = 320


def clean_typed_text(text: str) -> str:
    """Convert digits to ASCII, and drop the direction marks that pasted Arabic text carries."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in text
        if unicodedata.category(character) != "Cf"
    ).strip()


def normalize_email(text: str) -> str:
    try:
        address = validate_email(
            clean_typed_text(text), allow_smtputf8=False, check_deliverability=False
        )
    except EmailNotValidError as error:
        raise FieldValueError("invalid_email", str(error)) from error
    return address.normalized.lower()


def normalize_reset_code(text: str) -> str:
    code = "".join(clean_typed_text(text).replace("-", " ").split())
    if len(code) != RESET_CODE_LENGTH or not code.isdecimal():
        raise FieldValueError("invalid_reset_code", f"The code has {RESET_CODE_LENGTH} digits")
    return code


DisplayName = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)]
EmailAddress = Annotated[
    str, Field(max_length=MAX_EMAIL_INPUT_LENGTH), AfterValidator(normalize_email)
]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
# The bound is loose because a password of the wrong length is only a wrong password.
CurrentPassword = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH * 4)]
ResetCodeText = Annotated[str, Field(max_length=64), AfterValidator(normalize_reset_code)]
