"""Development entry point: `python -m dev --help`."""

from functools import partial

import typer
import uvicorn

from dev.app import create_dev_app, create_dev_settings
from dev.database import get_database_url, prepare_database
from dev.demo.loader import load_demo_data
from dev.demo.users import DEMO_LOGINS, DEMO_PASSWORD
from dev.e2e_routes import router as e2e_router
from mateada.core.transactions import run_transaction

API_PORT = 8000

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def prepare_data(reset: bool = False) -> None:
    """Create and migrate the development database, and load the demo data."""
    settings = create_dev_settings(get_database_url())
    prepare_database(settings.database_url, drop_existing=reset)
    has_demo_data = run_transaction(
        settings.database_url, partial(load_demo_data, settings=settings)
    )
    typer.echo(f"API:             http://localhost:{API_PORT}")
    typer.echo("Browser preview: http://localhost:8081")
    if has_demo_data:
        for role, email in DEMO_LOGINS.items():
            typer.echo(f"Demo login:      {email} / {DEMO_PASSWORD} ({role})")


@cli.command()
def serve_api() -> None:
    """Serve the API on every interface, so that a phone on the same network reaches it."""
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host="0.0.0.0",
        port=API_PORT,
        reload=True,
        reload_dirs=["mateada", "dev"],
    )


@cli.command()
def serve_e2e_api(port: int, demo_data: bool = True) -> None:
    """Serve the API and the test control routes on loopback, from a new database."""
    settings = create_dev_settings(get_database_url("_e2e"))
    prepare_database(settings.database_url, drop_existing=True)
    if demo_data:
        run_transaction(settings.database_url, partial(load_demo_data, settings=settings))
    app = create_dev_app(settings)
    app.include_router(e2e_router)
    uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning")


cli()
