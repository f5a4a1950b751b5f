"""Checks that a dish's dietary tags agree with its allergens."""

from collections.abc import Iterable

from nowtleft.dishes.models import Allergen, DietaryTag
from nowtleft.errors import FieldError

SEAFOOD = {Allergen.FISH, Allergen.CRUSTACEANS, Allergen.MOLLUSCS}

EXCLUDED_ALLERGENS = {
    DietaryTag.VEGAN: {Allergen.MILK, Allergen.EGGS, *SEAFOOD},
    DietaryTag.VEGETARIAN: SEAFOOD,
    DietaryTag.GLUTEN_FREE: {Allergen.GLUTEN},
}


def validate_dietary_tags(tags: Iterable[DietaryTag], allergens: Iterable[Allergen]) -> None:
    for tag in tags:
        if contradictions := EXCLUDED_ALLERGENS[tag].intersection(allergens):
            tag_name = tag.replace("_", "-")
            allergen_names = " or ".join(sorted(contradictions))
            raise FieldError("dietaryTags", f"A {tag_name} dish can't contain {allergen_names}.")
