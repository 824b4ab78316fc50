import json

from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import SecretStr

from faircatch.billing.verification import Store
from faircatch.services import create_services


def export_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def test_apple_settings_enable_only_that_store(config):
    config.apple_issuer_id, config.apple_key_id = "issuer", "key-id"
    config.apple_private_key = SecretStr(export_key(ec.generate_private_key(ec.SECP256R1())))

    assert create_services(config).store_verifiers.keys() == {Store.APPLE}


def test_google_service_account_enables_only_that_store(config):
    private_key = export_key(rsa.generate_private_key(65537, 2048))
    account = {"type": "service_account", "client_email": "a@b.test", "private_key": private_key}
    config.google_service_account_json = SecretStr(json.dumps(account))

    assert create_services(config).store_verifiers.keys() == {Store.GOOGLE}
