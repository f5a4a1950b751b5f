"""Money rules, in integer pence. Halves round up, which the built-in round() does not do."""

PLATFORM_FEE_PERCENT = 10
DEFAULT_PRICE_PERCENT = 50
MINIMUM_PRICE_PERCENT = 20
MAXIMUM_PRICE_PERCENT = 70
DEFAULT_PRICE_STEP_PENCE = 10


def divide_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)


def calculate_platform_fee(item_total_pence: int) -> int:
    return divide_half_up(item_total_pence * PLATFORM_FEE_PERCENT, 100)


def calculate_default_price(menu_price_pence: int) -> int:
    step_count = divide_half_up(
        menu_price_pence * DEFAULT_PRICE_PERCENT, 100 * DEFAULT_PRICE_STEP_PENCE
    )
    return step_count * DEFAULT_PRICE_STEP_PENCE


def calculate_price_bounds(menu_price_pence: int) -> tuple[int, int]:
    """Return the inclusive minimum and maximum listing price, each rounded into the range."""
    minimum_pence = (menu_price_pence * MINIMUM_PRICE_PERCENT + 99) // 100
    maximum_pence = menu_price_pence * MAXIMUM_PRICE_PERCENT // 100
    return minimum_pence, maximum_pence


def format_pence(pence: int) -> str:
    pounds, remainder_pence = divmod(pence, 100)
    return f"£{pounds:,}.{remainder_pence:02}"
