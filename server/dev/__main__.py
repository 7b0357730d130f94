"""The dev entry: `python -m dev`."""

import sys

import asyncpg
import uvicorn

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
    uvicorn.run(
        "dev.main:create_dev_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        log_level="warning",
        # Longer than the idle timeout of HTTP clients, which otherwise reuse a closing socket.
        timeout_keep_alive=75,
        timeout_graceful_shutdown=5,
    )


if __name__ == "__main__":
    run_dev_server()
