from dev.seed.days import seed_days
from dev.seed.kitchens import seed_kitchens
from nowtleft.database import transaction
from nowtleft.listings.tasks import end_expired_listings
from nowtleft.orders.tasks import mark_no_shows


def seed_sample_data() -> None:
    """Add whatever is missing up to today, then end what is left open from earlier days."""
    with transaction():
        kitchens = seed_kitchens()
        seed_days(kitchens)
    end_expired_listings()
    mark_no_shows()
