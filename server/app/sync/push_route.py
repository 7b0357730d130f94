from collections.abc import Callable, Coroutine
from contextlib import nullcontext

from fastapi import Request, Response
from fastapi.routing import APIRoute

from app.dependencies import bearer_scheme, get_access_claims, get_context
from app.sync.limits import (
    MAX_CONCURRENT_PUSH_BYTES,
    MAX_CONCURRENT_PUSH_VALUE_COUNT,
    MAX_PUSH_VALUE_COUNT,
    check_push_limit,
    estimate_value_count,
)


class PushRoute(APIRoute):
    """Checks the token and the body first. FastAPI parses a body before it runs any dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        handle_request = super().get_route_handler()

        async def handle_checked_request(request: Request) -> Response:
            context = await get_context(request)
            await get_access_claims(context, await bearer_scheme(request))
            body = await request.body()
            value_count = estimate_value_count(body)
            check_push_limit(value_count, MAX_PUSH_VALUE_COUNT, "JSON values")
            is_large = (
                len(body) > MAX_CONCURRENT_PUSH_BYTES
                or value_count > MAX_CONCURRENT_PUSH_VALUE_COUNT
            )
            async with context.large_push_lock if is_large else nullcontext():
                return await handle_request(request)

        return handle_checked_request
