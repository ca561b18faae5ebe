"""Field types for prices and search text."""

from functools import cache
from typing import Annotated

from babel.core import get_global
from babel.numbers import get_territory_currencies
from pydantic import AfterValidator, Field

from basta.core.errors import FieldValueError
from basta.core.fields import SingleLineText

# Below 2 ** 53, so that JavaScript reads every price exactly.
MAX_PRICE_MINOR = 10**15
MAX_SEARCH_TEXT_LENGTH = 100


@cache
def get_currency_codes() -> frozenset[str]:
    """Return the ISO 4217 codes that are legal tender in some country."""
    return frozenset(
        code
        for country_code in get_global("territory_currencies")
        for code in get_territory_currencies(country_code)
    )


def validate_currency_code(code: str) -> str:
    if code not in get_currency_codes():
        raise FieldValueError("invalid", "Expected the ISO 4217 code of a current currency")
    return code


CurrencyCode = Annotated[str, AfterValidator(validate_currency_code)]
PriceMinor = Annotated[int, Field(ge=0, le=MAX_PRICE_MINOR)]
SearchText = Annotated[SingleLineText, Field(max_length=MAX_SEARCH_TEXT_LENGTH)]
