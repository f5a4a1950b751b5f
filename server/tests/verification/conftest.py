import pytest

from nowtleft.clock import get_now
from nowtleft.vendors.models import Vendor
from tests.factories import save_row


@pytest.fixture
def vendor():
    """A vendor that has only signed up."""
    return save_row(Vendor(email="chef@example.com", created_at=get_now()))
