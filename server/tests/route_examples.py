"""A valid request for every route, for the schema test and the route benchmark."""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

import requests
from flask import Flask
from werkzeug.test import TestResponse

from dev.clients import create_client, create_user
from dev.fake_store import build_proof, subscribe_user
from dev.mail_inbox import Inbox
from dev.sample_leagues import SLEEPER_USERNAME
from faircatch.accounts.models import Plan
from faircatch.accounts.tokens import start_token_family
from faircatch.database import get_utc_now
from tests.trades.factories import build_league_trade_body, build_lineup_impact_body

LEAGUE_PATH = "/leagues/{league_id}"
TEAM_PATH = LEAGUE_PATH + "/teams/{team_id}"


@dataclass(frozen=True)
class Example:
    path_parameters: dict[str, str] = field(default_factory=dict)
    query: dict[str, str] = field(default_factory=dict)
    body: dict[str, Any] | None = None
    # Replaces the user's access token.
    token: str | None = None


class RouteExamples:
    """A Pro user with the Sleeper league `external_id`, whose size determines each input's size.

    The application needs player values, the fake providers and store, and `inbox` as mail server.
    """

    def __init__(self, app: Flask, inbox: Inbox, external_id: str, trade_size: tuple[int, int]):
        self.inbox = inbox
        self.user = create_user()
        subscribe_user(self.user, Plan.PRO_YEARLY)
        self.access_token = start_token_family(self.user.id).access_token
        self.client = create_client(app, self.user)
        self.import_body = {"provider": "sleeper", "externalId": external_id}
        self.league = self._post("/leagues/import", self.import_body)
        self.teams = self.league["teams"]
        self.trade = build_league_trade_body(self.league, *trade_size)
        self.client.patch(f"/leagues/{self.league['id']}", json={"myTeamId": self.teams[0]["id"]})

    def send(self, label: str, example: Example) -> TestResponse:
        method, path = label.split()
        return self.client.open(
            path.format(**example.path_parameters),
            method=method,
            query_string=example.query,
            json=example.body,
            headers={"Authorization": f"Bearer {example.token or self.access_token}"},
        )

    def list_factories(self) -> dict[str, Callable[[], Example]]:
        """Return, by method and path, a function that prepares the rows that its request needs."""
        league = {"league_id": self.league["id"]}
        report_target = {"targetId": self.league["id"]}
        moves = build_lineup_impact_body(self.trade)
        return {
            "GET /health": Example,
            "GET /players": lambda: Example(query={"sport": "NFL"}),
            "POST /auth/request-code": lambda: Example(body={"email": self.user.email}),
            "POST /auth/verify": self._prepare_verification,
            "POST /auth/refresh": self._prepare_refresh_token,
            "POST /auth/sign-out": self._prepare_refresh_token,
            "GET /account": Example,
            "DELETE /account": self._prepare_other_account,
            "POST /trades": lambda: Example(body=self.trade),
            "GET /trades": self._prepare_history,
            "GET /trades/{trade_id}": self._prepare_trade,
            "DELETE /trades/{trade_id}": self._prepare_trade,
            "POST /leagues/import": lambda: Example(body=self.import_body),
            f"GET {LEAGUE_PATH}": lambda: Example(league),
            f"PATCH {LEAGUE_PATH}": lambda: Example(league, body={"ppr": 0.5}),
            f"POST {LEAGUE_PATH}/refresh": lambda: Example(league),
            f"GET {LEAGUE_PATH}/insights": self._prepare_uncached_insights,
            f"GET {LEAGUE_PATH}/ideas": lambda: Example(
                league, {"outgoingAssetId": self.teams[0]["playerIds"][2]}
            ),
            f"POST {LEAGUE_PATH}/lineup-impact": lambda: Example(league, body=moves),
            "POST /leagues": lambda: Example(body=self._build_manual_body(len(self.teams))),
            f"DELETE {LEAGUE_PATH}": self._prepare_manual_league,
            f"POST {LEAGUE_PATH}/teams": lambda: self._prepare_manual_league({"name": "New"}),
            f"PATCH {TEAM_PATH}": lambda: self._prepare_manual_league({"name": "Renamed"}),
            f"DELETE {TEAM_PATH}": self._prepare_manual_league,
            f"PUT {TEAM_PATH}/roster": lambda: self._prepare_manual_league(
                {"playerIds": self.teams[0]["playerIds"]}
            ),
            "GET /leagues": Example,
            "GET /sleeper/leagues": lambda: Example(query={"username": SLEEPER_USERNAME}),
            "GET /yahoo/status": Example,
            "POST /yahoo/authorize": Example,
            "GET /yahoo/callback": lambda: Example(query=self._grant_yahoo_access()),
            "POST /yahoo/connection": lambda: Example(body=self._grant_yahoo_access()),
            "GET /yahoo/leagues": self._prepare_yahoo_connection,
            "DELETE /yahoo/connection": self._prepare_yahoo_connection,
            "POST /billing/purchases": self._prepare_purchase,
            "POST /ai/{kind}": lambda: Example(
                {"kind": "breakdown"}, body={"targetId": str(uuid4()), "trade": self.trade}
            ),
            "GET /ai/requests/{request_id}": lambda: Example(
                {"request_id": self._post("/ai/advisor", report_target)["id"]}
            ),
            "GET /ai/requests/latest": lambda: Example(
                query={"kind": self._post("/ai/overview", report_target)["kind"], **report_target}
            ),
        }

    def _post(self, path: str, body: object = None) -> Any:
        response = self.client.post(path, json=body)
        assert response.status_code < 300, response.text
        return response.get_json(silent=True)

    def _prepare_verification(self) -> Example:
        self._post("/auth/request-code", {"email": self.user.email})
        return Example(body={"email": self.user.email, "code": self.inbox.get_last_code()})

    def _prepare_refresh_token(self) -> Example:
        return Example(token=start_token_family(self.user.id).refresh_token)

    def _prepare_other_account(self) -> Example:
        token = start_token_family(create_user().id).access_token
        self.send("POST /leagues/import", Example(body=self.import_body, token=token))
        return Example(token=token)

    def _prepare_trade(self) -> Example:
        return Example({"trade_id": self._post("/trades", self.trade)["id"]})

    def _prepare_history(self) -> Example:
        self._prepare_trade()
        return Example()

    def _prepare_uncached_insights(self) -> Example:
        self.client.patch(f"/leagues/{self.league['id']}", json={})
        return Example({"league_id": self.league["id"]})

    def _build_manual_body(self, team_count: int) -> dict[str, Any]:
        team_names = [team["name"] for team in self.teams[:team_count]]
        league_format = self.trade["format"]
        return {"name": "Manual", "sport": "NFL", "format": league_format, "teamNames": team_names}

    def _prepare_manual_league(self, body: dict[str, Any] | None = None) -> Example:
        league = self._post("/leagues", self._build_manual_body(len(self.teams) - 1))
        return Example({"league_id": league["id"], "team_id": league["teams"][0]["id"]}, body=body)

    def _grant_yahoo_access(self) -> dict[str, str]:
        url = self._post("/yahoo/authorize")["authorizationUrl"]
        consent = requests.post(url, {"decision": "agree"}, allow_redirects=False)
        return dict(parse_qsl(urlsplit(consent.headers["Location"]).query))

    def _prepare_yahoo_connection(self) -> Example:
        self._post("/yahoo/connection", self._grant_yahoo_access())
        return Example()

    def _prepare_purchase(self) -> Example:
        proof = build_proof(Plan.PRO_YEARLY, self.user.billing_account_id, get_utc_now())
        return Example(body={"store": "apple", "proof": proof})
