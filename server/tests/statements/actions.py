from nowtleft.statements.tasks import issue_due_statements, send_pending_payouts
from tests.webhooks import send_webhook

NEXT_MONDAY = "2027-01-18T00:05Z"


def run_statement_jobs():
    issue_due_statements()
    send_pending_payouts()


def get_statements(vendor_client):
    """Return every statement with its lines, latest first."""
    items = vendor_client.get("/statements?limit=100").json["items"]
    return [vendor_client.get(f"/statements/{item['id']}").json for item in items]


def get_statuses(vendor_client):
    return [statement["status"] for statement in get_statements(vendor_client)]


def get_order_ids(statement):
    return [line["orderId"] for line in statement["lines"]]


def get_paid_amounts(payout_provider):
    return [
        payout_provider.payout_requests[key][1]
        for key, payout in payout_provider.payouts.items()
        if payout.status == "paid"
    ]


def update_bank_details(client, payout_provider, vendor):
    send_webhook(client, payout_provider.save_bank_details(vendor.payout_account_id))
