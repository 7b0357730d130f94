import uvicorn

from app.logs import configure_logging
from app.settings import Settings

# Longer than the idle timeout of common proxies and clients, which would reuse a closing socket.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10


def run_workers(app_factory_path: str, settings: Settings) -> None:
    configure_logging(settings.log_level)
    uvicorn.run(
        app_factory_path,
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.web_concurrency,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        log_config=None,
        # uvicorn logs the path and the query string of requests and WebSocket handshakes.
        access_log=False,
        ws="none",
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
