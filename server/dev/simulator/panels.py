"""The simulator's panels.

A panel's markup is templates/simulator/panels/<name>.html. Its behaviour is the default export of
static/panels/<name>.js, which is called with the panel's element.
"""

from enum import StrEnum
from typing import NamedTuple


class Section(StrEnum):
    ORDERS = "Customers and riders"
    BACK_OFFICE = "Back office"
    SYSTEM = "System"


class Panel(NamedTuple):
    name: str
    title: str
    description: str
    section: Section


PANELS = [
    Panel("nearby", "Nearby customer", "Listings within 5 km, as they are posted.", Section.ORDERS),
    Panel("reviewer", "Reviewer", "Approve or reject a kitchen's details.", Section.BACK_OFFICE),
    Panel("inbox", "Inbox", "Every email that the server has sent.", Section.BACK_OFFICE),
    Panel("payouts", "Payouts", "Decide what the payout provider does.", Section.BACK_OFFICE),
    Panel("orders", "Customer orders", "Show your code, or say you have arrived.", Section.ORDERS),
    Panel("rider", "Rider", "Take a delivery from the kitchen's door.", Section.ORDERS),
    Panel("chat", "Chat", "Message the kitchen about an order.", Section.ORDERS),
    Panel("clock", "Clock", "Move the business clock. It then runs on.", Section.SYSTEM),
    Panel("jobs", "Jobs", "Run every periodic job now instead of waiting.", Section.SYSTEM),
    Panel("version", "App version", "Publish a version for the update notice.", Section.SYSTEM),
]
