"""Operator commands: `python -m mateada.cli --help`."""

import json
from pathlib import Path
from typing import Annotated

import typer

from mateada.app import create_api
from mateada.catalog.reference_data import load_catalog
from mateada.core.transactions import run_transaction

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)

DatabaseUrl = Annotated[str, typer.Option(envvar="DATABASE_URL")]


@cli.command()
def load_reference_data(database_url: DatabaseUrl) -> None:
    """Insert the catalog's brands and variants that the database does not have yet."""
    variant_count = run_transaction(database_url, load_catalog)
    typer.echo(f"Inserted {variant_count} variants.")


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")


if __name__ == "__main__":
    cli()
