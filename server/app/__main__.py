"""The production entry: `python -m app`."""

import sys

from pydantic import ValidationError

from app.main import create_production_app
from app.settings import Settings, SettingsError
from app.workers import run_workers


def run_production_server() -> None:
    try:
        # Checks the settings once: uvicorn would restart a misconfigured worker forever.
        create_production_app()
    except (SettingsError, ValidationError) as error:
        sys.exit(str(error))
    run_workers("app.main:create_production_app", Settings())


if __name__ == "__main__":
    run_production_server()
