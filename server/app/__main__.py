"""The production entry: `python -m app`."""

import logging
import sys

from pydantic import ValidationError

from app.main import create_production_app
from app.settings import Settings, SettingsError
from app.workers import run_workers

logger = logging.getLogger("app")


def run_production_server() -> None:
    try:
        # Checks the settings once: uvicorn would restart a misconfigured worker forever.
        create_production_app()
    except (SettingsError, ValidationError) as error:
        sys.exit(str(error))
    settings = Settings()
    if not settings.has_operator:
        logger.warning("GET /privacy returns 503 until OPERATOR_NAME and OPERATOR_EMAIL are set")
    run_workers("app.main:create_production_app", settings)


if __name__ == "__main__":
    run_production_server()
