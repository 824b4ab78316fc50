"""Request and response schemas of Yahoo sign-in."""

from marshmallow import fields

from faircatch.schemas import ApiSchema, Text

MAX_PARAMETER_LENGTH = 1000


class YahooStatusSchema(ApiSchema):
    is_available = fields.Boolean(metadata={"description": "The server has Yahoo credentials."})
    is_connected = fields.Boolean()


class YahooAuthorizationSchema(ApiSchema):
    authorization_url = fields.String()


class YahooCallbackQuerySchema(ApiSchema):
    code = Text(max_length=MAX_PARAMETER_LENGTH, min_length=0, load_default=None)
    state = Text(max_length=MAX_PARAMETER_LENGTH, min_length=0, load_default=None)
    error = Text(max_length=MAX_PARAMETER_LENGTH, min_length=0, load_default=None)


class YahooGrantSchema(ApiSchema):
    code = Text(max_length=MAX_PARAMETER_LENGTH)
    state = Text(max_length=MAX_PARAMETER_LENGTH)
