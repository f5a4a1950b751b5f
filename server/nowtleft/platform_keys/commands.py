from secrets import token_urlsafe
from uuid import UUID

import click
from flask.cli import AppGroup

from nowtleft.commands import command_transaction
from nowtleft.platform_keys import service
from nowtleft.platform_keys.models import Scope

platform_key_commands = AppGroup("platform-keys", help="Manage the keys of platform services.")


@platform_key_commands.command("create")
@click.argument("name")
@click.option(
    "--scope",
    "scope_names",
    type=click.Choice([scope.value for scope in Scope]),
    multiple=True,
    required=True,
    help="Repeat it for several scopes.",
)
def create_key(name: str, scope_names: tuple[str, ...]) -> None:
    """Create a key and print its secret, which cannot be shown again."""
    secret = token_urlsafe(32)
    with command_transaction():
        key = service.create_platform_key(name, secret, sorted(set(map(Scope, scope_names))))
    click.echo(f"id: {key.id}\nsecret: {secret}")


@platform_key_commands.command("list")
def list_keys() -> None:
    """List every key."""
    for key in service.list_platform_keys():
        status = "revoked" if key.revoked_at else "active"
        click.echo(f"{key.id}  {status:7}  {','.join(key.scopes)}  {key.name}")


@platform_key_commands.command("revoke")
@click.argument("key_id", type=click.UUID)
def revoke_key(key_id: UUID) -> None:
    """Revoke a key and disconnect its sockets."""
    with command_transaction():
        key = service.revoke_platform_key(key_id)
    click.echo(f"Revoked {key.name}.")
