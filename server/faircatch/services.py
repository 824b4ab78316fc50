"""The external services that `create_app` receives, so that an entry point can pass fakes."""

from collections.abc import Mapping
from dataclasses import dataclass

import jwt

from faircatch.ai.language_model.writer import LanguageModelWriter
from faircatch.ai.report import ReportWriter
from faircatch.ai.rule_based.writer import RuleBasedWriter
from faircatch.billing.apple import AppleVerifier
from faircatch.billing.google import GoogleVerifier, ServiceAccount
from faircatch.billing.verification import Store, StoreVerifier
from faircatch.config import Config


@dataclass(frozen=True)
class Services:
    store_verifiers: Mapping[Store, StoreVerifier]
    report_writer: ReportWriter


def create_services(config: Config) -> Services:
    """Build the production implementations that `config` has credentials for."""
    return Services(_create_store_verifiers(config), _create_report_writer(config))


def _create_store_verifiers(config: Config) -> dict[Store, StoreVerifier]:
    verifiers: dict[Store, StoreVerifier] = {}
    if config.apple_issuer_id and config.apple_key_id and config.apple_private_key:
        verifiers[Store.APPLE] = AppleVerifier(
            bundle_id=config.apple_bundle_id,
            issuer_id=config.apple_issuer_id,
            key_id=config.apple_key_id,
            private_key=jwt.Key.load(config.apple_private_key.get_secret_value(), "ES256"),
        )
    if config.google_service_account_json:
        account_json = config.google_service_account_json.get_secret_value()
        account = ServiceAccount.model_validate_json(account_json)
        verifiers[Store.GOOGLE] = GoogleVerifier(
            package_name=config.google_package_name,
            client_email=account.client_email,
            private_key=jwt.Key.load(account.private_key.get_secret_value(), "RS256"),
        )
    return verifiers


def _create_report_writer(config: Config) -> ReportWriter:
    if config.llm_base_url and config.llm_model:
        return LanguageModelWriter(config.llm_base_url, config.llm_model, config.llm_api_key)
    return RuleBasedWriter()
