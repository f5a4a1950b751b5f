"""The menus of the invented kitchens, best sellers first."""

from typing import Any

from nowtleft.dishes.models import Allergen, Category, DietaryTag

DishValues = dict[str, Any]


def define_dish(
    name: str, category: str, price_pence: int, description: str, allergens: str, tags: str = ""
) -> DishValues:
    """allergens and tags are space-separated enum values."""
    return {
        "name": name,
        "category": Category(category),
        "menu_price_pence": price_pence,
        "default_description": description,
        "allergens": [Allergen(value) for value in allergens.split()],
        "dietary_tags": [DietaryTag(value) for value in tags.split()],
    }


# fmt: off
JAPANESE_MENU = [
    define_dish("Chicken katsu curry", "main", 900,
                "Panko chicken, curry sauce and sticky rice.", "celery gluten eggs mustard soya"),
    define_dish("Salmon sushi tray", "sushi", 1200,
                "Ten pieces, with soy sauce and wasabi.", "gluten fish mustard sesame soya"),
    define_dish("Vegetable gyoza", "small_plate", 650,
                "Six dumplings with a soy dip.", "gluten sesame soya", "vegan vegetarian"),
    define_dish("Edamame and seaweed salad", "salad", 550,
                "With a tamari and sesame dressing.", "sesame soya",
                "vegan vegetarian gluten_free"),
    define_dish("Miso soup", "soup", 400, "Dashi, tofu and spring onion.", "fish soya"),
    define_dish("Matcha custard buns", "pastry", 600,
                "Three soft buns, baked this morning.", "gluten eggs milk", "vegetarian"),
]

BAKERY_MENU = [
    define_dish("Pastry box", "pastry", 800,
                "Croissant, almond croissant and a cinnamon bun.", "gluten eggs milk tree_nuts",
                "vegetarian"),
    define_dish("Sourdough loaf", "bakery", 480,
                "A large white loaf, baked today.", "gluten", "vegan vegetarian"),
    define_dish("Ham and mustard bap", "sandwich", 520,
                "Thick-cut ham, butter and English mustard.", "gluten milk mustard"),
    define_dish("Yorkshire curd tart", "pastry", 360,
                "With currants and nutmeg.", "gluten eggs milk", "vegetarian"),
]

CAFE_MENU = [
    define_dish("Leek and potato soup", "soup", 580,
                "A large pot, ready to reheat.", "celery milk", "vegetarian gluten_free"),
    define_dish("Cheese and chutney toastie", "sandwich", 650,
                "Mature cheddar on sourdough.", "gluten milk mustard sulphites", "vegetarian"),
]

INDIAN_MENU = [
    define_dish("Chana masala and rice", "main", 850,
                "Chickpeas in tomato and ginger.", "", "vegan vegetarian gluten_free"),
    define_dish("Chicken korma and naan", "main", 1100,
                "Mild, with cashews and cream.", "gluten milk tree_nuts"),
    define_dish("Vegetable samosas", "small_plate", 500,
                "Four, with tamarind chutney.", "gluten mustard", "vegan vegetarian"),
    define_dish("Party biryani tray", "catering", 2800,
                "Lamb biryani for four, with raita.", "milk tree_nuts", "gluten_free"),
]

DELI_MENU = [
    define_dish("Yorkshire deli box", "deli", 1250,
                "Wensleydale, pork pie and piccalilli.", "gluten eggs milk mustard sulphites"),
    define_dish("Falafel and hummus wrap", "sandwich", 700,
                "With pickled cabbage.", "gluten sesame", "vegan vegetarian"),
    define_dish("Beetroot and feta salad", "salad", 750,
                "With walnuts and a balsamic dressing.", "milk tree_nuts sulphites",
                "vegetarian gluten_free"),
    define_dish("Tomato and basil soup", "soup", 520,
                "A large pot, ready to reheat.", "celery", "vegan vegetarian gluten_free"),
]

SEAFOOD_MENU = [
    define_dish("Fish pie", "main", 1150,
                "Haddock and prawns under cheddar mash.", "gluten crustaceans fish milk mustard"),
    define_dish("Hull pattie butty", "sandwich", 450,
                "Battered sage mash in a buttered bread cake.", "gluten milk", "vegetarian"),
    define_dish("Mussel chowder", "soup", 780,
                "With smoked bacon and leeks.", "celery gluten milk molluscs"),
    define_dish("Crab cakes", "small_plate", 850,
                "Two, with tartare sauce.", "gluten crustaceans eggs mustard"),
]

ITALIAN_MENU = [
    define_dish("Beef lasagne", "main", 1050,
                "Slow-cooked ragù and béchamel.", "celery gluten eggs milk sulphites"),
    define_dish("Mushroom arancini", "small_plate", 680,
                "Four, with garlic mayonnaise.", "celery gluten eggs milk mustard", "vegetarian"),
    define_dish("Rosemary focaccia", "bakery", 450,
                "A big square, with sea salt.", "gluten", "vegan vegetarian"),
    define_dish("Panzanella", "salad", 720,
                "Tomatoes, basil and torn bread.", "gluten sulphites", "vegan vegetarian"),
]
# fmt: on
