"""API errors. Every failure leaves the server as `{code, message}`; the app matches on `code`."""

from typing import Any

import structlog
from flask import Flask, Response, jsonify
from marshmallow import fields
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from faircatch.schemas import ApiSchema

logger = structlog.get_logger()

CODE_BY_STATUS = {
    400: "invalid_request",
    404: "not_found",
    405: "method_not_allowed",
    413: "request_too_large",
    422: "invalid_request",
    429: "rate_limited",
}


class ErrorSchema(ApiSchema):
    code = fields.String()
    message = fields.String()
    retry_at = fields.AwareDateTime(
        load_default=None, metadata={"description": "When a lock or a usage limit ends."}
    )


class ApiError(Exception):
    """Base class of expected failures. Each subclass sets `status_code` and `code`."""

    status_code: int
    code: str

    def __init__(self, message: str, **extra_fields: Any) -> None:
        super().__init__(message)
        self.body = {"code": self.code, "message": message, **extra_fields}


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def build_error_response(error: ApiError) -> tuple[Response, int]:
    return jsonify(ErrorSchema().dump(error.body)), error.status_code


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)


def _handle_http_exception(error: HTTPException) -> tuple[Response, int]:
    status_code = error.code or 500
    # webargs attaches per-field validation messages to the exception as `data`.
    field_messages = getattr(error, "data", {}).get("messages")
    response = jsonify(
        code=CODE_BY_STATUS.get(status_code, "internal_error"),
        message=f"Invalid fields: {field_messages}" if field_messages else error.description,
    )
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response, status_code


def _handle_database_outage(error: Exception) -> tuple[Response, int]:
    logger.error("database_unavailable", error_type=type(error).__name__)
    return build_error_response(ServiceUnavailableError("The database is unavailable."))
