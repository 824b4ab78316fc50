"""Usage limits per billing period."""

from sqlalchemy import func, select

from faircatch.accounts.models import Plan, User
from faircatch.ai.errors import ProRequiredError, UseLimitReachedError
from faircatch.ai.models import AiRequest, RequestStatus
from faircatch.database import db

USE_LIMIT_BY_PLAN = {Plan.FREE: 0, Plan.PRO_MONTHLY: 150, Plan.PRO_YEARLY: 1500}


def get_use_limit(plan: Plan) -> int:
    return USE_LIMIT_BY_PLAN[plan]


def require_available_use(user: User) -> None:
    """Raise unless `user`, whose row the caller has locked, has a use that nothing reserves."""
    if user.plan is Plan.FREE:
        raise ProRequiredError("Reports require a Pro plan.")
    reserved_count = db.session.execute(
        select(func.count()).where(
            AiRequest.user_id == user.id, AiRequest.status == RequestStatus.PENDING
        )
    ).scalar_one()
    use_limit = get_use_limit(user.plan)
    if user.ai_uses_in_period + reserved_count >= use_limit:
        raise UseLimitReachedError(
            f"All {use_limit} uses of this period are spent or reserved.", retry_at=user.period_end
        )
