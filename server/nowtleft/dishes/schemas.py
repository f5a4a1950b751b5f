from marshmallow import fields

from nowtleft.api.schemas import ResponseSchema
from nowtleft.dishes.models import Allergen, Category, DietaryTag


class DishSummarySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    category = fields.Enum(Category, by_value=True)
    photo_url = fields.String(allow_none=True)
    dietary_tags = fields.List(fields.Enum(DietaryTag, by_value=True))
    allergens = fields.List(fields.Enum(Allergen, by_value=True))
