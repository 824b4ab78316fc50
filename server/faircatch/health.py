"""The liveness route for load balancers."""

from flask_smorest import Blueprint
from marshmallow import fields
from sqlalchemy import select

from faircatch.accounts.authentication import allow_anonymous
from faircatch.database import db
from faircatch.schemas import ApiSchema

blueprint = Blueprint("health", __name__)


class HealthSchema(ApiSchema):
    status = fields.String()


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 when the database answers."""
    db.session.execute(select(1))
    return {"status": "ok"}
