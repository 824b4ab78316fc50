"""HTTP routes of reports."""

from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from faircatch.accounts.authentication import (
    get_current_user,
    get_user_rate_limit_key,
    require_user,
)
from faircatch.ai import service
from faircatch.ai.models import AiRequest, ReportKind
from faircatch.ai.schemas import (
    AiRequestInputSchema,
    AiRequestSchema,
    LatestAiRequestQuerySchema,
    LatestAiRequestSchema,
)
from faircatch.extensions import limiter

blueprint = Blueprint("ai", __name__)

# A failed request costs no use, so the quota alone does not bound the work that a user causes.
REQUEST_LIMIT_PER_USER = "200 per 10 minutes"


@blueprint.post(f"/ai/<any({', '.join(ReportKind)}):kind>")
@require_user
@blueprint.arguments(AiRequestInputSchema)
@blueprint.response(202, AiRequestSchema)
@limiter.limit(REQUEST_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def create_ai_request(body: dict[str, Any], kind: str) -> AiRequest:
    """Queue a report. It costs one use if it succeeds."""
    return service.create_request(get_current_user(), ReportKind(kind), body)


@blueprint.get("/ai/requests/latest")
@require_user
@blueprint.arguments(LatestAiRequestQuerySchema, location="query")
@blueprint.response(200, LatestAiRequestSchema)
def get_latest_ai_request(query: dict[str, Any]) -> dict[str, AiRequest | None]:
    """Return the newest pending or done request for a kind and target. This costs no use."""
    user = get_current_user()
    return {"request": service.find_latest_request(user, query["kind"], query["target_id"])}


@blueprint.get("/ai/requests/<uuid:request_id>")
@require_user
@blueprint.response(200, AiRequestSchema)
def get_ai_request(request_id: UUID) -> AiRequest:
    """Return a request with its status and, once it is done, its report."""
    return service.get_owned_request(get_current_user(), request_id)
