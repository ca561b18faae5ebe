"""Field types that several features share. Lengths count Unicode code points, after cleaning."""

import re
import unicodedata
from typing import Annotated

from pydantic import BeforeValidator, Field

from basta.core.errors import FieldValueError

# Control characters other than whitespace, and lone surrogates: PostgreSQL rejects some of both.
UNSUPPORTED_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff]")


def clean_multiline_text(value: object) -> object:
    """Trim `value`, and treat text made of invisible characters as empty."""
    if not isinstance(value, str):
        return value
    if UNSUPPORTED_CHARACTERS.search(value):
        raise FieldValueError("invalid", "Text must not contain control characters")
    is_blank = all(
        character.isspace() or unicodedata.category(character) == "Cf" for character in value
    )
    return "" if is_blank else value.replace("\r\n", "\n").strip()


def clean_single_line_text(value: object) -> object:
    text = clean_multiline_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


MultilineText = Annotated[str, BeforeValidator(clean_multiline_text)]
SingleLineText = Annotated[str, BeforeValidator(clean_single_line_text)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
ClientId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_.:-]{1,64}$")]
