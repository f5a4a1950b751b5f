import pytest


@pytest.fixture
def open_session(vendor_client):
    """Return a function that turns Live mode on with the given listings."""

    def post_live(*listings):
        return vendor_client.post("/live", json={"listingIds": [str(each.id) for each in listings]})

    return post_live


@pytest.fixture
def session(open_session, listing):
    """An open live session that features the listing fixture."""
    return open_session(listing).json
