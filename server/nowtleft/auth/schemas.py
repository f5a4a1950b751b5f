from marshmallow import fields, validate

from nowtleft.api.fields import EmailAddress, StorableString
from nowtleft.api.schemas import RequestSchema, ResponseSchema
from nowtleft.vendors.schemas import VendorSchema


class LoginRequestSchema(RequestSchema):
    email = EmailAddress(required=True)
    password = StorableString(required=True, validate=validate.Length(1, 128))


class AuthenticationSchema(ResponseSchema):
    token = fields.String()
    vendor = fields.Nested(VendorSchema)
