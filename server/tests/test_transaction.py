from contextlib import suppress

from nowtleft.database import call_after_commit, transaction
from tests.factories import reload_row


def test_rollback_discards_after_commit_callbacks():
    calls = []

    with suppress(ValueError), transaction():
        call_after_commit(lambda: calls.append("published"))
        raise ValueError

    assert calls == []


def test_failing_callback_does_not_fail_the_committed_transaction(vendor):
    with transaction():
        vendor.cuisine = "Thai"
        call_after_commit(lambda: 1 / 0)

    assert reload_row(vendor).cuisine == "Thai"
