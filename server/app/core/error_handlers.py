import logging

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from app.core.errors import ApiError, ErrorCode
from app.core.schemas import ErrorResponse

ERROR_CODES_BY_STATUS = {
    status.HTTP_404_NOT_FOUND: ErrorCode.NOT_FOUND,
    status.HTTP_413_CONTENT_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError) -> JSONResponse:
    # `detail` can quote input, and JSON input can hold a lone surrogate that UTF-8 cannot encode.
    detail = error.detail.encode(errors="replace").decode()
    body = ErrorResponse(error_code=error.error_code, detail=detail)
    return JSONResponse(body.model_dump(by_alias=True), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    """Give expected errors the API's body. `RequestLogMiddleware` answers unexpected ones."""

    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        error_code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(
            ApiError(error.status_code, error_code, error.detail, dict(error.headers or {}))
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return create_error_response(
            ApiError(
                status.HTTP_422_UNPROCESSABLE_CONTENT,
                ErrorCode.INVALID_REQUEST,
                f"{location}: {first_error['msg']}",
            )
        )

    @app.exception_handler(OperationalError)
    @app.exception_handler(InterfaceError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: SQLAlchemyError) -> JSONResponse:
        logger.error("Database is unavailable: %s", error)
        return create_error_response(
            ApiError(
                status.HTTP_503_SERVICE_UNAVAILABLE,
                ErrorCode.SERVICE_UNAVAILABLE,
                "database is unavailable",
            )
        )
