from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from app.account.router import router as account_router
from app.auth.router import router as auth_router
from app.body_limit import BodyLimitMiddleware
from app.error_responses import register_error_handler
from app.health.router import router as health_router
from app.media.jpeg import MAX_JPEG_BYTES
from app.media.router import router as media_router
from app.pages.router import router as pages_router
from app.request_log import RequestLogMiddleware
from app.sync.limits import MAX_PUSH_BYTES
from app.sync.router import pull_router, push_router


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Compose the routes. They need no settings, so the OpenAPI export can run anywhere."""
    api = FastAPI(
        title="Duskleaf API",
        version="1.0.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    for router in (
        pull_router,
        push_router,
        media_router,
        auth_router,
        account_router,
        health_router,
    ):
        api.include_router(router)
    api.include_router(pages_router, include_in_schema=False)
    api.mount("/static", StaticFiles(packages=[("app.pages", "static")]))
    api.add_middleware(
        BodyLimitMiddleware,
        max_bytes_by_path_prefix={"/sync/push": MAX_PUSH_BYTES, "/media/": MAX_JPEG_BYTES},
    )
    api.add_middleware(RequestLogMiddleware)
    register_error_handler(api)
    return api
