from sqlalchemy import delete, update

from nowtleft.database import db, transaction
from nowtleft.orders.models import Order
from nowtleft.statements.models import PayoutAttempt, Statement, StatementLine
from tests.statements.actions import get_paid_amounts, get_statuses, run_statement_jobs


def restore_state_before_statements():
    with transaction():
        for model in (PayoutAttempt, StatementLine, Statement):
            db.session.execute(delete(model))
        db.session.execute(update(Order).values(is_on_statement=False))


def test_statement_issued_again_is_not_paid_again(finished_week, vendor_client, payout_provider):
    run_statement_jobs()
    restore_state_before_statements()

    run_statement_jobs()

    assert get_statuses(vendor_client) == ["paid"]
    assert get_paid_amounts(payout_provider) == [405]
