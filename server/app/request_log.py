import logging
import time
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.error_responses import build_error_response
from app.logs import current_request_id

REQUEST_ID_HEADER = "X-Request-ID"

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Gives each request an id, returns it in a header, and writes the access log."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = uuid4().hex
        context_token = current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        except Exception as error:
            if status_code is not None:
                raise
            # Starlette's handler for Exception runs outside all middleware, without the request id.
            await build_error_response(error)(scope, receive, send_with_request_id)
        finally:
            # The route's template, because the path and the query string are input values.
            route_path = scope["route"].path if "route" in scope else "-"
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %s %.0f ms", scope["method"], route_path, status_code, duration_ms)
            current_request_id.reset(context_token)
