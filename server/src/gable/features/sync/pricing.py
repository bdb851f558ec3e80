from decimal import Decimal


def calculate_line_total(*, unit_rate_pence: int, quantity: Decimal) -> int:
    """Return unit_rate_pence × quantity in pence, with a half penny rounded up."""
    quantity_hundredths = int(quantity * 100)
    return (unit_rate_pence * quantity_hundredths + 50) // 100
