"""Request schemas."""

from marshmallow import fields

from faircatch.billing.verification import Store
from faircatch.schemas import ApiSchema, Text

MAX_PROOF_LENGTH = 2000


class PurchaseInputSchema(ApiSchema):
    store = fields.Enum(Store, by_value=fields.String)
    proof = Text(
        max_length=MAX_PROOF_LENGTH,
        metadata={"description": "Apple's transaction ID or Google's purchase token."},
    )
