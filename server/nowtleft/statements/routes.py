from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from nowtleft.api.pagination import Page
from nowtleft.auth.guards import get_current_vendor, vendor_required
from nowtleft.sales.schemas import WeeksQuerySchema
from nowtleft.statements import queries
from nowtleft.statements.models import Statement
from nowtleft.statements.schemas import BalanceSchema, StatementDetailSchema, StatementPageSchema

blueprint = Blueprint("statements", __name__)


@blueprint.get("/balance")
@vendor_required
@blueprint.response(200, BalanceSchema)
def get_balance() -> queries.Balance:
    """Get the money that is still owed, and the date of the next statement"""
    return queries.get_balance(get_current_vendor().id)


@blueprint.get("/statements")
@vendor_required
@blueprint.arguments(WeeksQuerySchema(), location="query")
@blueprint.response(200, StatementPageSchema)
def list_statements(query: dict[str, Any]) -> Page[Statement]:
    """List the weekly statements, latest first"""
    return queries.list_statements(get_current_vendor().id, **query)


@blueprint.get("/statements/<uuid:statement_id>")
@vendor_required
@blueprint.response(200, StatementDetailSchema)
def get_statement(statement_id: UUID) -> Statement:
    """Get a statement with its lines"""
    return queries.get_statement(get_current_vendor().id, statement_id)
