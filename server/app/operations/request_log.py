import logging
import secrets
import time

from fastapi import status
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.core.error_handlers import create_error_response
from app.core.errors import ApiError, ErrorCode
from app.operations.log_config import request_id_var

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Gives each request an id and one log line, and answers unexpected exceptions with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        context_token = request_id_var.set(request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            if status_code is not None:
                raise
            logger.exception("Unhandled exception")
            error = ApiError(
                status.HTTP_500_INTERNAL_SERVER_ERROR,
                ErrorCode.INTERNAL_ERROR,
                f"unexpected error in request {request_id}",
            )
            await create_error_response(error)(scope, receive, send_with_request_id)
        finally:
            # The route's template, not the URL: a gateway's callback URL contains a secret.
            route_path = scope["route"].path if "route" in scope else "(no route)"
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %s %.0f ms", scope["method"], route_path, status_code, duration_ms)
            request_id_var.reset(context_token)
