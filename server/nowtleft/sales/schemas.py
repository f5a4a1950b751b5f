from datetime import date
from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from nowtleft.api.fields import validate_year
from nowtleft.api.pagination import PageLimit, PageQuerySchema, PageSchema, ShortListQuerySchema
from nowtleft.api.schemas import RequestSchema, ResponseSchema
from nowtleft.dishes.schemas import DishSummarySchema

MAXIMUM_RANGE_DAYS = 31
WEEKS_PER_PAGE = 12


class SalesQuerySchema(RequestSchema):
    date = fields.Date(
        validate=validate_year, metadata={"description": "The day to report as today."}
    )


class WeeksQuerySchema(PageQuerySchema):
    limit = PageLimit(WEEKS_PER_PAGE)


class DishSalesQuerySchema(ShortListQuerySchema):
    start_date = fields.Date(required=True, validate=validate_year)
    end_date = fields.Date(required=True, validate=validate_year)

    @validates_schema
    def validate_range(self, query: dict[str, date], **_: Any) -> None:
        if not 0 <= (query["end_date"] - query["start_date"]).days < MAXIMUM_RANGE_DAYS:
            raise ValidationError(f"Choose a range of 1 to {MAXIMUM_RANGE_DAYS} days.", "endDate")


class AmountsSchema(ResponseSchema):
    gross_pence = fields.Integer()
    fee_pence = fields.Integer()
    net_pence = fields.Integer()


class SalesTotalsSchema(AmountsSchema):
    start_date = fields.Date()
    end_date = fields.Date()
    items_sold = fields.Integer()
    co2_saved_kg = fields.Float()


class DailyTotalsSchema(SalesTotalsSchema):
    date = fields.Date(attribute="start_date", dump_only=True)


class SalesSchema(ResponseSchema):
    today = fields.Nested(DailyTotalsSchema)
    week = fields.Nested(SalesTotalsSchema)
    daily_totals = fields.List(
        fields.Nested(DailyTotalsSchema),
        metadata={"description": "The 7 days that end today, oldest first."},
    )


class WeekPageSchema(PageSchema):
    items = fields.List(fields.Nested(SalesTotalsSchema))


class DishSalesSchema(ResponseSchema):
    dish = fields.Nested(DishSummarySchema)
    items_sold = fields.Integer()
    items_unsold = fields.Integer()
    net_pence = fields.Integer()


class DishSalesPageSchema(PageSchema):
    items = fields.List(fields.Nested(DishSalesSchema))
