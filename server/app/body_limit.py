from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Responds with 413 as soon as a body's declared or received size exceeds its limit."""

    def __init__(self, app: ASGIApp, max_bytes_by_path_prefix: dict[str, int]) -> None:
        self._app = app
        self._max_bytes_by_path_prefix = max_bytes_by_path_prefix

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        max_bytes = self._get_max_bytes(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_body_size(declared_bytes, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_body_size(received_bytes, max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)

    def _get_max_bytes(self, path: str) -> int:
        for prefix, max_bytes in self._max_bytes_by_path_prefix.items():
            if path.startswith(prefix):
                return max_bytes
        return DEFAULT_MAX_BODY_BYTES


def _check_body_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        # FastAPI reports any other exception type raised while it reads a body as a parse error.
        raise HTTPException(413, f"request body exceeds {max_bytes} bytes")
