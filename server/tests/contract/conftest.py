import pytest

from tests.contract.examples import Examples


@pytest.fixture
def examples(vendor, clock):
    return Examples(vendor, clock)
