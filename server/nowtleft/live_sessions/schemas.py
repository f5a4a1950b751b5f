from marshmallow import fields, validate

from nowtleft.api.schemas import RequestSchema, ResponseSchema

MAXIMUM_FEATURED_COUNT = 100


class FeaturedListingsRequestSchema(RequestSchema):
    listing_ids = fields.List(
        fields.UUID(),
        required=True,
        validate=[
            validate.Length(min=1, error="Choose at least one listing to feature."),
            validate.Length(max=MAXIMUM_FEATURED_COUNT, error="Feature {max} listings or fewer."),
        ],
    )


class LiveSessionSchema(ResponseSchema):
    id = fields.UUID(attribute="session.id")
    vendor_id = fields.UUID(attribute="session.vendor_id")
    token = fields.String(attribute="session.token")
    url = fields.String(attribute="session.url")
    started_at = fields.AwareDateTime(attribute="session.started_at")
    ended_at = fields.AwareDateTime(attribute="session.ended_at", allow_none=True)
    order_count = fields.Integer(attribute="session.order_count")
    version = fields.Integer(attribute="session.version")
    listing_ids = fields.List(fields.UUID())


class LiveModeSchema(ResponseSchema):
    session = fields.Nested(LiveSessionSchema, allow_none=True)
