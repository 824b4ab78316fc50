"""Encodes JSON responses with orjson, which is several times faster than the standard library."""

from typing import Any

import orjson
from flask import Response
from flask.json.provider import DefaultJSONProvider


class FastResponseProvider(DefaultJSONProvider):
    def response(self, *args: Any, **kwargs: Any) -> Response:
        body = orjson.dumps(args[0] if args else kwargs, option=orjson.OPT_SORT_KEYS)
        return Response(body, mimetype=self.mimetype)
