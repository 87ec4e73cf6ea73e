from asyncio import Semaphore
from collections.abc import AsyncIterator

from fastapi import Request
from fastapi.params import Depends


def limit_concurrency(max_request_count: int) -> Depends:
    """Return a route dependency that admits `max_request_count` requests at a time per worker.

    Further requests wait without a thread or a database session, which sync requests also need.
    """

    async def hold_semaphore(request: Request) -> AsyncIterator[None]:
        semaphores: dict[str, Semaphore] = request.app.state.semaphores_by_route_name
        route_name = request.scope["route"].name
        async with semaphores.setdefault(route_name, Semaphore(max_request_count)):
            yield

    return Depends(hold_semaphore, scope="function")
