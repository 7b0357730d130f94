"""The dev entry: `python -m dev`."""

import sys

import asyncpg

from app.workers import run_workers
from dev.database import prepare_database
from dev.settings import DevSettings


def run_dev_server() -> None:
    settings = DevSettings()
    try:
        prepare_database(settings)
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(
            "The server needs PostgreSQL: start it, or set DATABASE_URL to a role that can "
            f"create databases ({error})."
        )
    print(f"Server: http://{settings.host}:{settings.port}", flush=True)
    run_workers("dev.main:create_dev_app", settings)


if __name__ == "__main__":
    run_dev_server()
