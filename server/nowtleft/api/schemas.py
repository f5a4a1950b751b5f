"""Base schemas. Attributes are snake_case in Python and camelCase in JSON."""

from typing import Any

from marshmallow import Schema, fields, post_load


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class RequestSchema(Schema):
    def on_bind_field(self, field_name: str, field: fields.Field[Any]) -> None:
        field.data_key = field.data_key or convert_to_camel_case(field_name)


class NullOmittingSchema(RequestSchema):
    """Loads a null as an omitted field, unless the field's name is in kept_null_names."""

    kept_null_names: tuple[str, ...] = ()

    @post_load
    def omit_null_values(self, body: dict[str, Any], **_: Any) -> dict[str, Any]:
        return {
            name: value
            for name, value in body.items()
            if value is not None or name in self.kept_null_names
        }


class ResponseSchema(RequestSchema):
    """A response always has every field. One that can be null declares allow_none."""

    def on_bind_field(self, field_name: str, field: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field)
        field.required = True

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        """Read a plain attribute directly. The general lookup dominates the time of a dump."""
        if "." in attr or isinstance(obj, dict):
            return super().get_attribute(obj, attr, default)
        return getattr(obj, attr, default)


class ErrorSchema(ResponseSchema):
    code = fields.String()
    message = fields.String()
    field_messages = fields.Dict(
        keys=fields.String(), values=fields.List(fields.String()), data_key="fields"
    )
