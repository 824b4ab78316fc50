"""Usage limits per billing period."""

from faircatch.accounts.models import Plan

USE_LIMIT_BY_PLAN = {Plan.FREE: 0, Plan.PRO_MONTHLY: 150, Plan.PRO_YEARLY: 1500}


def get_use_limit(plan: Plan) -> int:
    return USE_LIMIT_BY_PLAN[plan]
