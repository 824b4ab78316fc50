"""Fills the development database with player values and test logins."""

from dataclasses import dataclass

from sqlalchemy import delete, select

from dev.fake_store import subscribe_user
from dev.sample_history import add_sample_history
from faircatch.accounts.models import Plan, User
from faircatch.ai.quota import get_use_limit
from faircatch.database import db
from faircatch.errors import ApiError
from faircatch.players.models import Player, ValueRefresh, ValueSnapshot
from faircatch.players.refresh import refresh_values
from faircatch.valuation.types import Sport


@dataclass(frozen=True, slots=True)
class Login:
    email: str
    description: str
    plan: Plan = Plan.FREE
    use_count: int = 0


TEST_LOGINS = (
    Login("free@faircatch.test", "free"),
    Login("pro@faircatch.test", "Pro monthly", Plan.PRO_MONTHLY),
    Login(
        "limit@faircatch.test",
        "Pro monthly, at the usage limit",
        Plan.PRO_MONTHLY,
        get_use_limit(Plan.PRO_MONTHLY),
    ),
)


def seed_values(*, with_sample_history: bool) -> None:
    """Replace the stored values, which may be from another source, with the configured one's."""
    for model in (Player, ValueSnapshot, ValueRefresh):
        db.session.execute(delete(model))
    db.session.commit()
    for sport in Sport:
        try:
            refresh_values(sport)
        except ApiError as error:
            print(f"{sport} has no values: {error}")
            continue
        if with_sample_history:
            add_sample_history(sport)


def seed_test_logins() -> None:
    for login in TEST_LOGINS:
        user = db.session.scalar(select(User).filter_by(email=login.email))
        if user is None:
            user = User(email=login.email)
            db.session.add(user)
            db.session.commit()
        if login.plan is not Plan.FREE:
            subscribe_user(user, login.plan, login.use_count)
