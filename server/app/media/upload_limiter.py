import asyncio

from app.errors import ApiError, ErrorCode

QUEUE_TIMEOUT_SECONDS = 15


class UploadLimiter:
    """Limits a worker's concurrent uploads to half of its database connections.

    An upload holds a connection while it writes, so a stalled storage would otherwise stop sync.
    """

    def __init__(self, database_pool_size: int) -> None:
        self._semaphore = asyncio.Semaphore(max(1, database_pool_size // 2))

    async def __aenter__(self) -> None:
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError:
            message = f"upload queue timed out after {QUEUE_TIMEOUT_SECONDS} seconds"
            raise ApiError(ErrorCode.STORAGE_UNAVAILABLE, message) from None

    async def __aexit__(self, *_exception_info: object) -> None:
        self._semaphore.release()
