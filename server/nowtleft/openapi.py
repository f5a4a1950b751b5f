"""The OpenAPI document, including the payloads of socket events."""

import flask_smorest
from flask import Flask
from marshmallow import Schema, fields

from nowtleft.api.schemas import ErrorSchema, ResponseSchema
from nowtleft.chat.schemas import (
    ChatMessageSchema,
    ChatReadSchema,
    ChatSendSchema,
    ReadReceiptSchema,
)
from nowtleft.dishes.schemas import DishSchema
from nowtleft.listings.schemas import ListingSchema
from nowtleft.live_sessions.schemas import LiveSessionSchema
from nowtleft.marketplace.schemas import LocationRequestSchema, PublicListingSchema
from nowtleft.orders.schemas import OrderSchema, PlatformOrderSchema
from nowtleft.statements.schemas import StatementSchema
from nowtleft.vendors.schemas import VendorSchema

API_VERSION = "1.0.0"


class VendorEventsSchema(ResponseSchema):
    """The payload of each event that the server sends on the default namespace."""

    vendor_update = fields.Nested(VendorSchema, data_key="vendor:update")
    dish_update = fields.Nested(DishSchema, data_key="dish:update")
    listing_update = fields.Nested(ListingSchema, data_key="listing:update")
    live_update = fields.Nested(LiveSessionSchema, data_key="live:update")
    order_new = fields.Nested(OrderSchema, data_key="order:new")
    order_update = fields.Nested(OrderSchema, data_key="order:update")
    order_arrived = fields.Nested(OrderSchema, data_key="order:arrived")
    chat_message = fields.Nested(ChatMessageSchema, data_key="chat:message")
    chat_read = fields.Nested(ReadReceiptSchema, data_key="chat:read")
    statement_update = fields.Nested(StatementSchema, data_key="statement:update")


class VendorClientEventsSchema(ResponseSchema):
    """The payload of each acknowledged event that a phone sends on the default namespace."""

    chat_send = fields.Nested(ChatSendSchema, data_key="chat:send")
    chat_read = fields.Nested(ChatReadSchema, data_key="chat:read")


class MarketplaceEventsSchema(ResponseSchema):
    """The payload of each event that the server sends on the /marketplace namespace."""

    listing_update = fields.Nested(PublicListingSchema, data_key="listing:update")


class MarketplaceClientEventsSchema(ResponseSchema):
    """The payload of each event that a client sends on the /marketplace namespace."""

    subscribe = fields.Nested(LocationRequestSchema)


class PlatformEventsSchema(ResponseSchema):
    """The payload of each event that the server sends on the /platform namespace."""

    order_new = fields.Nested(PlatformOrderSchema, data_key="order:new")
    order_update = fields.Nested(PlatformOrderSchema, data_key="order:update")
    order_corrected = fields.Nested(PlatformOrderSchema, data_key="order:corrected")
    chat_message = fields.Nested(ChatMessageSchema, data_key="chat:message")
    chat_read = fields.Nested(ReadReceiptSchema, data_key="chat:read")


SOCKET_SCHEMAS: list[type[Schema]] = [
    VendorEventsSchema,
    MarketplaceEventsSchema,
    MarketplaceClientEventsSchema,
    VendorClientEventsSchema,
    PlatformEventsSchema,
]


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


def init_api(app: Flask, blueprints: list[flask_smorest.Blueprint]) -> None:
    app.config.update(API_TITLE="Nowtleft", API_VERSION=API_VERSION, OPENAPI_VERSION="3.1.0")
    security_schemes = {
        "vendorToken": {"type": "http", "scheme": "bearer"},
        "platformKey": {"type": "apiKey", "in": "header", "name": "X-API-Key"},
    }
    api = Api(app, spec_kwargs={"components": {"securitySchemes": security_schemes}})
    for blueprint in blueprints:
        api.register_blueprint(blueprint)
    for schema in SOCKET_SCHEMAS:
        api.spec.components.schema(schema.__name__.removesuffix("Schema"), schema=schema)
