"""Adapts a libpq URL to asyncpg, which sends each option that it does not know to the server."""

from urllib.parse import parse_qsl, urlencode

from app.settings import SettingsError

CONNECTION_TIMEOUT_SECONDS = 8
# The server's end of the connection sends the keepalive probes instead.
SERVER_SETTINGS_BY_OPTION = {
    "keepalives_idle": "tcp_keepalives_idle",
    "keepalives_interval": "tcp_keepalives_interval",
    "keepalives_count": "tcp_keepalives_count",
}
IGNORED_OPTIONS = {
    "fallback_application_name",
    "keepalives",
    "load_balance_hosts",
    "sslcompression",
    "sslsni",
}
# asyncpg lacks these. Ignoring a mandatory value would weaken or redirect the connection.
UNSUPPORTED_OPTIONS = (
    "channel_binding",
    "gssencmode",
    "hostaddr",
    "require_auth",
    "requirepeer",
    "sslcertmode",
)
OPTIONAL_VALUES = (None, "allow", "disable", "prefer")


def build_connect_arguments(database_url: str) -> dict[str, object]:
    """Return the keyword arguments of `asyncpg.connect`."""
    base_url, _, query = database_url.partition("?")
    options = dict(parse_qsl(query))
    for name in UNSUPPORTED_OPTIONS:
        if options.pop(name, None) not in OPTIONAL_VALUES:
            raise SettingsError(f"DATABASE_URL option {name} is not supported")
    timeout = options.pop("connect_timeout", str(CONNECTION_TIMEOUT_SECONDS))
    if not timeout.isdecimal():
        raise SettingsError("DATABASE_URL option connect_timeout must be a number of seconds")
    driver_options = {
        SERVER_SETTINGS_BY_OPTION.get(name, name): value
        for name, value in options.items()
        if name not in IGNORED_OPTIONS
    }
    return {"dsn": f"{base_url}?{urlencode(driver_options)}", "timeout": int(timeout) or None}
