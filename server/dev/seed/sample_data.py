from dev.seed.days import seed_days
from dev.seed.history import seed_history
from dev.seed.kitchens import seed_kitchens
from dev.seed.statements import has_statements, seed_statements
from nowtleft.database import transaction
from nowtleft.listings.tasks import end_expired_listings
from nowtleft.orders.tasks import mark_no_shows
from nowtleft.payouts.provider import PayoutOutcome

LATEST_PAYOUT_OUTCOMES = [(), (PayoutOutcome.FAILED, PayoutOutcome.PENDING)]
"""One entry for each of the first kitchens, which are the ones that get a history."""


def seed_sample_data() -> None:
    """Add whatever is missing up to today, then end what is left open from earlier days."""
    with transaction():
        kitchens = seed_kitchens()
        # On a Monday, yesterday's orders belong on the last statement.
        seed_days(kitchens)
        for kitchen, outcomes in zip(kitchens, LATEST_PAYOUT_OUTCOMES, strict=False):
            if kitchen.dishes and not has_statements(kitchen.vendor):
                seed_history(kitchen)
                seed_statements(kitchen.vendor, outcomes)
    end_expired_listings()
    mark_no_shows()
