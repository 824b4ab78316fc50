"""Sends generated valid and invalid requests to every operation of the OpenAPI document."""

import json
from functools import cache
from random import Random

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from dev.application import build_fake_provider_settings
from dev.fake_providers.server import create_fake_providers_app
from dev.fake_store import create_dev_services
from dev.loopback import serve_http
from dev.sample_leagues import SUNDAY_SYNDICATE
from dev.write_openapi import render_openapi
from faircatch.config import Config
from faircatch.context import CONFIG_KEY, SERVICES_KEY
from faircatch.extensions import limiter
from faircatch.players.refresh import refresh_values
from faircatch.valuation.types import Sport
from tests.route_examples import RouteExamples
from tests.support import build_bearer_header

GENERATED_CASE_COUNT = 10
UNMIXED_CASE_RATIO = 0.3
# The fake Sleeper answers 503 for one league ID.
EXPECTED_SERVER_ERROR_CODES = {"provider_unavailable"}

schema = schemathesis.openapi.from_dict(
    json.loads(render_openapi()),
    config=schemathesis.Config.from_dict(
        {
            "seed": 1,
            "generation": {"mode": "all"},
            "phases": {"coverage": {"unexpected-methods": []}},
        }
    ),
)


@pytest.fixture(scope="module")
def fakes_url():
    with serve_http(create_fake_providers_app()) as url:
        yield url


@pytest.fixture(scope="module")
def api_url(session_app):
    with serve_http(session_app) as url:
        yield url


@pytest.fixture
def examples(app, inbox, base_settings, fakes_url, api_url, monkeypatch):
    provider_settings = build_fake_provider_settings(fakes_url, api_url)
    config = Config(**base_settings | provider_settings, llm_base_url=None, llm_model=None)
    app.extensions |= {CONFIG_KEY: config, SERVICES_KEY: create_dev_services(config)}
    # A rate limit would answer most cases before they reach their route.
    monkeypatch.setattr(limiter, "enabled", False)
    refresh_values(Sport.NFL)
    return RouteExamples(app, inbox, SUNDAY_SYNDICATE.external_id, trade_size=(2, 4))


@pytest.fixture
def get_example(examples):
    """Return a function that prepares an operation's example once, however many cases use it."""
    return cache(lambda label: examples.list_factories()[label]())


@pytest.fixture
def send_and_check(api_url, examples):
    def send(case, example):
        headers = build_bearer_header(example.token or examples.access_token)
        response = case.call(base_url=api_url, headers=headers, allow_redirects=False)
        case.validate_response(
            response, checks=[content_type_conformance, response_schema_conformance]
        )
        if response.status_code >= 500:
            assert response.json()["code"] in EXPECTED_SERVER_ERROR_CODES, case.as_curl_command()
        return response

    return send


def build_case(operation, example, query, body):
    body_arguments = {} if body is None else {"body": body, "media_type": "application/json"}
    names = {parameter.name for parameter in operation.path_parameters}
    path_parameters = {name: example.path_parameters[name] for name in names}
    return operation.Case(path_parameters=path_parameters, query=query, **body_arguments)


def mix_values(valid_value, generated_value, random):
    """Replace one random part of `valid_value`, so that the other parts still pass validation."""
    if isinstance(valid_value, dict) and isinstance(generated_value, dict) and generated_value:
        key = random.choice(list(generated_value))
        return valid_value | {key: mix_values(valid_value.get(key), generated_value[key], random)}
    if isinstance(valid_value, list) and isinstance(generated_value, list):
        pairs = list(zip(valid_value, generated_value, strict=False))
        return [mix_values(*pairs[0], random), *valid_value[1:]] if pairs else generated_value
    return generated_value


def test_example_of_every_operation_succeeds_and_matches_the_schema(get_example, send_and_check):
    for result in schema.get_all_operations():
        operation = result.ok()
        example = get_example(operation.label)

        case = build_case(operation, example, example.query, example.body)
        response = send_and_check(case, example)

        assert response.status_code < 400, f"{operation.label}: {response.text}"


@schema.parametrize()
@settings(max_examples=GENERATED_CASE_COUNT, suppress_health_check=list(HealthCheck))
def test_generated_request_causes_no_server_error(case, get_example, send_and_check):
    example = get_example(case.operation.label)
    random = Random(repr((case.path_parameters, case.query, case.body)))

    # Generated IDs and bodies rarely get past the lookups, so most cases mix in the valid ones.
    if random.random() < UNMIXED_CASE_RATIO:
        send_and_check(case, example)
    else:
        body = mix_values(example.body, case.body, random) if example.body else None
        send_and_check(build_case(case.operation, example, case.query, body), example)
