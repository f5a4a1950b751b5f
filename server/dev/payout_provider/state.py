"""The stand-in's accounts, payouts and chosen outcomes, kept in Redis in their wire format."""

import json
from enum import StrEnum
from typing import Any, cast

from sqlalchemy import select

from dev.store import get_redis, get_redis_key
from nowtleft.database import db, release_connection
from nowtleft.errors import NotFoundError
from nowtleft.vendors.models import Vendor

Record = dict[str, Any]

EVERY_ACCOUNT = "*"


class Outcome(StrEnum):
    PAID = "paid"
    FAILED = "failed"
    PENDING = "pending"
    TIMEOUT = "timeout"
    """The payout is paid, but the response comes after the caller's timeout."""
    OUTAGE = "outage"


class RecordStore:
    def __init__(self, name: str) -> None:
        self.name = f"payout-provider:{name}"

    def find_record(self, key: str) -> Record | None:
        value = cast(str | None, get_redis().hget(get_redis_key(self.name), key))
        return json.loads(value) if value else None

    def list_records(self) -> list[Record]:
        return list(map(json.loads, cast(list[str], get_redis().hvals(get_redis_key(self.name)))))

    def save_record(self, key: str, record: Record) -> None:
        get_redis().hset(get_redis_key(self.name), key, json.dumps(record))

    def create_record(self, key: str, record: Record) -> Record:
        """Store record unless key has one, and return the stored record."""
        get_redis().hsetnx(get_redis_key(self.name), key, json.dumps(record))
        return self.find_record(key) or record


accounts = RecordStore("accounts")
links = RecordStore("links")
payouts = RecordStore("payouts")
outcomes = RecordStore("outcomes")


def get_account(account_id: str) -> Record:
    return accounts.find_record(account_id) or import_account(account_id)


def import_account(account_id: str) -> Record:
    """Create the account of a vendor from the seed or POST /dev/vendors, as the vendor has it."""
    vendor = db.session.scalar(select(Vendor).where(Vendor.payout_account_id == account_id))
    release_connection()
    if vendor is None:
        raise NotFoundError("account")
    account = {
        "id": account_id,
        "status": vendor.payout_status,
        "version": vendor.payout_account_version + 1,
        "bankDetailsVersion": vendor.bank_details_version,
    }
    return accounts.create_record(account_id, account)


def get_outcome(account_id: str) -> Outcome:
    record = outcomes.find_record(account_id) or outcomes.find_record(EVERY_ACCOUNT)
    return Outcome(record["outcome"]) if record else Outcome.PAID
