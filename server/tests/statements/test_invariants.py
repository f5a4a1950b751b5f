"""Random trading across a clock change, checked against an independent record of the payouts."""

from collections import Counter
from datetime import datetime
from functools import partial
from random import Random
from zoneinfo import ZoneInfo

import pytest

from nowtleft.orders.tasks import mark_no_shows
from nowtleft.payouts.provider import PayoutOutcome
from tests.clients import create_vendor_client
from tests.factories import create_listing, create_vendor
from tests.order_actions import get_order, place_order, post_cancel, post_collected, post_ready
from tests.statements.actions import (
    get_order_ids,
    get_paid_amounts,
    get_statements,
    run_statement_jobs,
    update_bank_details,
)
from tests.trading import get_amounts

ORDER_COUNT = 40
SCENARIOS = ["collected", "collected", "ready", "abandoned", "cancelled", "replayed", "corrected"]


class Simulation:
    def __init__(self, seed, clock, payout_provider):
        self.random = Random(seed)
        self.clock = clock
        self.payout_provider = payout_provider
        self.vendor = create_vendor()
        self.client = create_vendor_client(self.vendor)
        self.offline_actions = []
        self.payable_orders = []
        self.expected_gross_pence = {}

    def place_random_order(self):
        price_pence, quantity = self.random.randint(180, 630), self.random.randint(1, 4)
        listing = create_listing(self.vendor, price_pence=price_pence)
        fulfilment = self.random.choice([{}, {"fulfilment": "delivery", "deliveryFeePence": 299}])
        order = place_order(listing, quantity=quantity, **fulfilment)
        arguments = {"vendor_client": self.client, "order": order}
        occurred_at = self.clock.now.isoformat()
        mark_ready = partial(post_ready, **arguments, occurredAt=occurred_at)
        mark_collected = partial(post_collected, **arguments, occurredAt=occurred_at)
        online_actions, offline_actions = {
            "collected": ([mark_ready, mark_collected], []),
            "ready": ([mark_ready], []),
            "abandoned": ([], []),
            "cancelled": ([partial(post_cancel, **arguments)], []),
            "replayed": ([], [mark_ready, mark_collected]),
            "corrected": ([mark_ready], [mark_collected]),
        }[scenario := self.random.choice(SCENARIOS)]
        self.send_actions(online_actions)
        self.offline_actions += offline_actions
        if scenario not in ("abandoned", "cancelled"):
            self.payable_orders.append(order)
            self.expected_gross_pence[order["id"]] = price_pence * quantity

    def send_actions(self, actions):
        while actions:
            assert actions.pop(0)().status_code == 200

    def run_unreliable_jobs(self):
        self.payout_provider.outcome = self.random.choice(
            [PayoutOutcome.PAID, PayoutOutcome.FAILED]
        )
        self.payout_provider.is_timing_out_after_accepting = self.random.random() < 0.3
        if self.random.random() < 0.8:
            mark_no_shows()
        if self.random.random() < 0.3:
            run_statement_jobs()
        if self.random.random() < 0.1:
            update_bank_details(self.client, self.payout_provider, self.vendor)

    def run(self):
        for index in range(ORDER_COUNT):
            self.place_random_order()
            # A negative step is a server clock that is set back.
            self.clock.advance(minutes=self.random.randint(-300, 36 * 60))
            self.run_unreliable_jobs()
            if index % 8 == 7:
                self.send_actions(self.offline_actions)

    def settle(self):
        self.payout_provider.outcome = PayoutOutcome.PAID
        self.payout_provider.is_timing_out_after_accepting = False
        self.clock.advance(weeks=2)
        mark_no_shows()
        run_statement_jobs()
        update_bank_details(self.client, self.payout_provider, self.vendor)

    def get_expected_weekly_gross(self):
        weekly_gross = Counter()
        for order in self.payable_orders:
            payable_at = datetime.fromisoformat(get_order(self.client, order)["payableAt"])
            week = payable_at.astimezone(ZoneInfo("Europe/London")).isocalendar().week
            weekly_gross[week] += self.expected_gross_pence[order["id"]]
        return weekly_gross


@pytest.mark.parametrize("start", ["2027-03-17T12:00Z", "2027-10-20T12:00Z"])
@pytest.mark.parametrize("seed", range(3))
def test_every_payable_order_is_stated_and_paid_exactly_once(clock, payout_provider, start, seed):
    clock.set(start)
    simulation = Simulation(f"{start}:{seed}", clock, payout_provider)

    simulation.run()
    simulation.settle()

    statements = get_statements(simulation.client)
    weeks = simulation.client.get("/sales/weeks").json["items"]
    lines = [line for statement in statements for line in statement["lines"]]
    stated_ids = [order_id for statement in statements for order_id in get_order_ids(statement)]
    gross_amounts = simulation.expected_gross_pence
    expected_net_pence = sum(gross - (gross + 5) // 10 for gross in gross_amounts.values())
    assert sorted(stated_ids) == sorted(gross_amounts)
    assert {line["orderId"]: line["grossPence"] for line in lines} == gross_amounts
    assert all(
        gross == fee + net for gross, fee, net in map(get_amounts, lines + statements + weeks)
    )
    assert {statement["status"] for statement in statements} == {"paid"}
    assert sum(statement["netPence"] for statement in statements) == expected_net_pence
    assert sum(week["netPence"] for week in weeks) == expected_net_pence
    assert sum(get_paid_amounts(payout_provider)) == expected_net_pence
    assert simulation.get_expected_weekly_gross() == Counter(
        {
            datetime.fromisoformat(week["startDate"]).isocalendar().week: week["grossPence"]
            for week in weeks
        }
    )
