"""Request bodies without NUL and unpaired surrogates, which PostgreSQL and UTF-8 cannot store."""

import re
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from pydantic_core import from_json

# JSON can contain these characters only as escapes. One scan of the body is several times faster
# than a validator on each string.
INVALID_ESCAPE_PATTERN = re.compile(
    rb"""
    \\u (?i:
        0000
        | d[89ab][0-9a-f]{2} (?! \\ud[c-f] )          # A high surrogate before no low one
        | (?<! \\ud[89ab].. \\u ) d[c-f][0-9a-f]{2}   # A low surrogate after no high one
    )
    """,
    re.VERBOSE,
)


def remove_invalid_escapes(body: bytes) -> bytes:
    # With literal backslashes in their \u form, every backslash in `body` starts an escape.
    return INVALID_ESCAPE_PATTERN.sub(b"", body.replace(rb"\\", rb"\u005c"))


class SanitizedJsonRequest(Request):
    async def json(self) -> object:
        return from_json(remove_invalid_escapes(await self.body()), cache_strings="keys")


class SanitizedJsonRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_sanitized_request(request: Request) -> Response:
            return await handle_request(SanitizedJsonRequest(request.scope, request.receive))

        return handle_sanitized_request
