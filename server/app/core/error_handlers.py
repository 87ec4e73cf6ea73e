from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from app.core.errors import ApiError, ErrorCode
from app.core.schemas import ErrorResponse


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(error_code=error.error_code, detail=error.detail)
    return JSONResponse(body.model_dump(by_alias=True), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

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
