from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated

from pydantic import Field

from arrivage.core.errors import InvalidRequestError

MIN_PRICE_EUR = Decimal("0.50")
MAX_PRICE_EUR = Decimal("2000.00")
CENT = Decimal("0.01")

# The range is checked by `validate_price`, so that the refusal has its own error code.
PriceInput = Annotated[Decimal, Field(max_digits=12, decimal_places=2)]


class PriceOutOfRangeError(InvalidRequestError):
    code = "price_out_of_range"


def validate_price(price_eur: Decimal) -> Decimal:
    """Return `price_eur` with two decimals, or raise."""
    if not MIN_PRICE_EUR <= price_eur <= MAX_PRICE_EUR:
        raise PriceOutOfRangeError(
            f"The price must be between {MIN_PRICE_EUR} and {MAX_PRICE_EUR} EUR, got {price_eur}"
        )
    return price_eur.quantize(CENT, ROUND_HALF_UP)


def compute_gap_percent(price_eur: Decimal | None, rrp_eur: Decimal | None) -> int | None:
    """The gap to the recommended retail price, rounded half away from zero."""
    if price_eur is None or rrp_eur is None:
        return None
    return int(((price_eur - rrp_eur) * 100 / rrp_eur).to_integral_value(ROUND_HALF_UP))
