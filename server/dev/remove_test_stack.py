"""Removes what a test stack stored in PostgreSQL and Redis."""

import click

from dev.config import DevelopmentConfig
from dev.databases import drop_database, replace_database_name
from dev.store import connect_to_redis


@click.command()
@click.argument("stack_name")
def remove_test_stack(stack_name: str) -> None:
    """Drop the database STACK_NAME and delete the keys of the Redis namespace STACK_NAME."""
    config = DevelopmentConfig()
    drop_database(replace_database_name(config.database_url, stack_name))
    redis = connect_to_redis(config.redis_url)
    for key in redis.scan_iter(f"{stack_name}:*", count=1000):
        redis.delete(key)


if __name__ == "__main__":
    remove_test_stack()
