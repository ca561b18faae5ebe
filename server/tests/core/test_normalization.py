import pytest
from hypothesis import given
from hypothesis import strategies as st

from basta.core.normalization import normalize_text, tokenize_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Vélo", "velo"),
        ("Al ‘Abdallī", "al abdalli"),
        ("Men's", "mens"),
        ("أحمد إبراهيم آمال", "احمد ابراهيم امال"),
        ("دَرّاجَة", "دراجه"),
        ("كرســـى", "كرسي"),
        ("کیف", "كيف"),
        ("١٣ ۱۳", "13 13"),
        ("\u200fعمان\u200e", "عمان"),
        ("ﻻﺑﺘﻮﺏ", "لابتوب"),
        ("  a & b,\x00c ", "a b c"),
        ("🚲", ""),
    ],
)
def test_normalize_text_folds_spelling_variants(text: str, expected_text: str) -> None:
    assert normalize_text(text) == expected_text


def test_tokenize_text_splits_digits_and_scripts() -> None:
    assert tokenize_text("آيفون١٣Pro وiPad") == ["ايفون", "13", "pro", "و", "ipad"]


@given(st.text())
def test_tokens_are_alphanumeric(text: str) -> None:
    assert all(token.isalnum() for token in tokenize_text(text))
