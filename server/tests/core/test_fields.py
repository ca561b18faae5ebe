import pytest
from pydantic import Field, ValidationError

from basta.core.errors import convert_validation_error
from basta.core.fields import MultilineText, SingleLineText
from basta.core.schemas import Schema


class Form(Schema):
    short_title: SingleLineText = Field("Chair", min_length=3, max_length=5)
    description: MultilineText = ""


def get_field_errors(payload):
    with pytest.raises(ValidationError) as caught:
        Form.model_validate(payload)
    return convert_validation_error(caught.value).field_errors


def test_single_line_text_collapses_whitespace():
    assert Form(short_title=" a \n\t b ").short_title == "a b"


def test_multiline_text_keeps_line_breaks():
    assert Form(description=" a\r\nb ").description == "a\nb"


def test_length_counts_code_points():
    assert Form(short_title="🚲" * 5).short_title == "🚲" * 5


@pytest.mark.parametrize(
    ("value", "expected_code"),
    [
        ("   ", "too_short"),
        ("\u200f\u200b\u200e", "too_short"),
        ("abcdef", "too_long"),
        ("ab\x00c", "invalid"),
        ("ab\ud800", "invalid"),
        (123, "invalid"),
    ],
)
def test_invalid_text_gets_a_code_under_its_json_name(value, expected_code):
    assert get_field_errors({"shortTitle": value}) == {"shortTitle": expected_code}
