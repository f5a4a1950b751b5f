"""Creates and migrates the development database. Running it again duplicates nothing."""

import click
from flask_migrate import upgrade

from dev.app import create_development_app
from dev.config import PLATFORM_KEY_SECRET
from dev.databases import create_database, drop_database
from dev.seed.sample_data import seed_sample_data
from nowtleft.config import get_config
from nowtleft.database import transaction
from nowtleft.platform_keys.models import Scope
from nowtleft.platform_keys.service import create_platform_key, find_active_key


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database first.")
@click.option("--seed", is_flag=True, help="Add the sample kitchens.")
def prepare_database(reset: bool, seed: bool) -> None:
    with create_development_app().app_context():
        database_url = get_config().database_url
        if reset:
            drop_database(database_url)
        create_database(database_url)
        upgrade()
        with transaction():
            if find_active_key(PLATFORM_KEY_SECRET) is None:
                create_platform_key("Development", PLATFORM_KEY_SECRET, list(Scope))
        if seed:
            seed_sample_data()


if __name__ == "__main__":
    prepare_database()
