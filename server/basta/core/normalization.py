"""Text normalization for comparing Arabic and Latin spellings."""

import re
import unicodedata

# Combining marks, and format characters such as bidi controls and zero-width joiners.
_IGNORED_CATEGORIES = frozenset({"Mn", "Mc", "Me", "Cf"})
# Tatweel, apostrophes, and the modifier letters that transliterate ayn and hamza.
_IGNORED_CHARACTERS = "\u0640'`\u2018\u2019\u02bb\u02bc\u02be\u02bf"
# Spelling variants that NFKD does not decompose.
_LETTER_REPLACEMENTS = {
    "ة": "ه",
    "ى": "ي",
    "ٱ": "ا",
    "ی": "ي",
    "ے": "ي",
    "ک": "ك",
    "گ": "ك",
    "ہ": "ه",
    "ھ": "ه",
    "ە": "ه",
    "ڤ": "ف",
    "پ": "ب",
    "چ": "ج",
    "ژ": "ز",
    "ı": "i",
    "ø": "o",
    "ł": "l",
    "đ": "d",
    "æ": "ae",
    "œ": "oe",
}
_TRANSLATION_TABLE = str.maketrans({**_LETTER_REPLACEMENTS, **dict.fromkeys(_IGNORED_CHARACTERS)})
# A run of digits, of Arabic letters, or of letters of any other script.
_TOKEN_PATTERN = re.compile(r"\d+|[\u0621-\u064a]+|[^\W\d_\u0621-\u064a]+")


def tokenize_text(text: str) -> list[str]:
    """Split `text` into lowercase tokens with no diacritics and with ASCII digits.

    Tokens contain letters only or digits only: `آيفون١٣ Pro!` gives `ايفون`, `13`, `pro`.
    """
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().translate(_TRANSLATION_TABLE)
    folded_text = "".join(
        str(unicodedata.decimal(character, character))
        for character in decomposed_text
        if unicodedata.category(character) not in _IGNORED_CATEGORIES
    )
    return _TOKEN_PATTERN.findall(folded_text)


def normalize_text(text: str) -> str:
    """Return the tokens of `text`, joined by single spaces."""
    return " ".join(tokenize_text(text))
