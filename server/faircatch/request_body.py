"""Refuses a request body that is too large, or that the JSON decoder cannot process safely."""

import json

from flask import Flask, request
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge

MAX_REQUEST_BYTES = 256_000
# The deepest schema has 5 levels. Validation recurses, so Python's own limit is too late.
MAX_JSON_DEPTH = 20


def register_request_body_checks(app: Flask) -> None:
    # Werkzeug truncates a chunked body at this length without an error. The extra byte shows it.
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES + 1
    app.before_request(_check_request_body)


def _check_request_body() -> None:
    body = request.get_data()
    if len(body) > MAX_REQUEST_BYTES:
        raise RequestEntityTooLarge
    if body and request.is_json:
        try:
            document = json.loads(body)
        # An integer of over 4,300 digits raises a ValueError that is not a JSONDecodeError.
        except (RecursionError, ValueError) as error:
            raise BadRequest("The body is not valid JSON.") from error
        if _exceeds_max_depth(document):
            raise BadRequest(f"The body is nested more than {MAX_JSON_DEPTH} levels deep.")


def _exceeds_max_depth(value: object, depth: int = 1) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return depth > MAX_JSON_DEPTH or any(_exceeds_max_depth(item, depth + 1) for item in children)
