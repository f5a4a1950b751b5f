from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from nowtleft.api.fields import Digits, EmailAddress, StorableString, create_length_validators
from nowtleft.api.schemas import RequestSchema, ResponseSchema
from nowtleft.auth.codes import CODE_LENGTH
from nowtleft.vendors.schemas import VendorSchema

MINIMUM_PASSWORD_LENGTH = 8
MAXIMUM_PASSWORD_LENGTH = 128


class Code(Digits):
    def __init__(self, **kwargs: Any) -> None:
        message = f"Enter the {CODE_LENGTH}-digit code from our email."
        super().__init__(CODE_LENGTH, CODE_LENGTH, message, **kwargs)


class Password(StorableString):
    def __init__(self, min_length: int = 1, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators += create_length_validators(min_length, MAXIMUM_PASSWORD_LENGTH)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        password = super()._deserialize(value, *args, **kwargs)
        if password.isspace():
            raise ValidationError("A password needs more than spaces.")
        return password


class CodeRequestSchema(RequestSchema):
    email = EmailAddress(required=True)


class SignupRequestSchema(CodeRequestSchema):
    code = Code(required=True)
    password = Password(MINIMUM_PASSWORD_LENGTH, allow_none=True)


class LoginRequestSchema(CodeRequestSchema):
    password = Password()
    code = Code()

    @validates_schema
    def validate_one_credential(self, body: dict[str, Any], **_: Any) -> None:
        if ("password" in body) == ("code" in body):
            raise ValidationError("Enter either your password or an email code.", "password")


class ReauthenticationSchema(RequestSchema):
    current_password = Password()
    code = Code()


class PasswordRequestSchema(ReauthenticationSchema):
    password = Password(MINIMUM_PASSWORD_LENGTH, required=True)
    email = EmailAddress()

    @validates_schema
    def validate_reset_code(self, body: dict[str, Any], **_: Any) -> None:
        if "email" in body and "code" not in body:
            raise ValidationError("Enter the code from our email.", "code")


class AuthenticationSchema(ResponseSchema):
    token = fields.String()
    vendor = fields.Nested(VendorSchema)
