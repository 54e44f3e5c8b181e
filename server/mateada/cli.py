"""Operator commands: `python -m mateada.cli --help`."""

import json
from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from mateada.app import create_api
from mateada.catalog.reference_data import load_catalog
from mateada.core.transactions import run_transaction
from mateada.moderation.roles import set_moderator_role

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)

DatabaseUrl = Annotated[str, typer.Option(envvar="DATABASE_URL")]


@cli.command()
def load_reference_data(database_url: DatabaseUrl) -> None:
    """Insert the catalog's brands and variants that the database does not have yet."""
    variant_count = run_transaction(database_url, load_catalog)
    typer.echo(f"Inserted {variant_count} variants.")


def update_role(database_url: str, email: str, *, is_moderator: bool) -> None:
    operation = partial(set_moderator_role, email=email, is_moderator=is_moderator)
    if not run_transaction(database_url, operation):
        raise typer.BadParameter(f"no account has email={email}")


@cli.command()
def grant_moderator(email: str, database_url: DatabaseUrl) -> None:
    """Make the account with this email address a moderator."""
    update_role(database_url, email, is_moderator=True)
    typer.echo(f"{email} is a moderator.")


@cli.command()
def revoke_moderator(email: str, database_url: DatabaseUrl) -> None:
    """Make the account with this email address an ordinary user."""
    update_role(database_url, email, is_moderator=False)
    typer.echo(f"{email} is not a moderator.")


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")


if __name__ == "__main__":
    cli()
