import math
import time
from collections import Counter

from fastapi import Request, status
from fastapi.security.utils import get_authorization_scheme_param
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from app.accounts.dependencies import InvalidTokenError
from app.accounts.tokens import decode_session_id
from app.core.client_address import get_client_address
from app.core.error_handlers import create_error_response
from app.core.errors import ApiError, ErrorCode, RateLimitError
from app.core.settings import Settings

KIB = 1024
MIB = 1024 * KIB
DEFAULT_BODY_LIMIT = 256 * KIB
MULTIPART_OVERHEAD = 64 * KIB
LARGE_BODY_LIMITS = {"/sync/push": 4 * MIB, "/photos": 10 * MIB + MULTIPART_OVERHEAD}
RATE_WINDOW_SECONDS = 60


class RequestRateLimiter:
    """Counts requests in this worker's memory, which spares every request a database write."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.request_counts: Counter[str] = Counter()
        self.window_end = -math.inf

    def count_request(self, client_key: str, now: float) -> None:
        if now >= self.window_end:
            self.request_counts.clear()
            self.window_end = now + RATE_WINDOW_SECONDS
        self.request_counts[client_key] += 1
        if self.request_counts[client_key] > self.settings.request_limit_per_minute:
            raise RateLimitError("requests per minute", math.ceil(self.window_end - now))


class RequestLimitMiddleware:
    """Refuses a request that is too frequent or too large, before reading its body."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self.app = app
        self.token_secret = settings.token_secret
        self.rate_limiter = RequestRateLimiter(settings)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        route_path = scope["path"].removeprefix(scope.get("root_path", ""))
        body_limit = LARGE_BODY_LIMITS.get(route_path, DEFAULT_BODY_LIMIT)
        try:
            self.check_headers(Request(scope), body_limit)
        except ApiError as error:
            await create_error_response(error)(scope, receive, send)
            return
        # A chunked body declares no length, so it is measured while it is read.
        await RequestBodyLimitMiddleware(self.app, body_limit)(scope, receive, send)

    def check_headers(self, request: Request, body_limit: int) -> None:
        _, token = get_authorization_scheme_param(request.headers.get("Authorization"))
        session_id = decode_session_id(token, self.token_secret)
        # Mobile carriers put many devices behind one address, so a token has its own count.
        self.rate_limiter.count_request(session_id or get_client_address(request), time.monotonic())

        # FastAPI reads the whole body before it runs the route's authentication.
        if session_id is None and body_limit > DEFAULT_BODY_LIMIT:
            raise InvalidTokenError

        content_length = request.headers.get("Content-Length", "")
        if content_length.isdecimal() and int(content_length) > body_limit:
            raise ApiError(
                status.HTTP_413_CONTENT_TOO_LARGE,
                ErrorCode.BODY_TOO_LARGE,
                f"body has {content_length} bytes; the limit is {body_limit}",
            )
