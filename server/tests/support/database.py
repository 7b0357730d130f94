import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import make_url

from dev.database import drop_database, prepare_database
from dev.settings import DevSettings


@contextmanager
def use_separate_database() -> Iterator[DevSettings]:
    """Yield settings with a new, migrated database, for tests that change the schema."""
    url = make_url(DevSettings().database_url).set(database=f"duskleaf_test_{uuid4().hex}")
    settings = DevSettings(database_url=url.render_as_string(hide_password=False))
    prepare_database(settings)
    try:
        yield settings
    finally:
        drop_database(settings)


def run_postgres_tool(settings: DevSettings, *command: str, stdin: bytes = b"") -> bytes:
    # libpq rejects a server setting in a URL.
    url = make_url(settings.database_url).difference_update_query(["synchronous_commit"])
    database_option = f"--dbname={url.render_as_string(hide_password=False)}"
    return subprocess.check_output([*command, database_option], input=stdin)
