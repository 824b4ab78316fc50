"""Encryption of stored Yahoo tokens, with a key derived from SECRET_KEY."""

from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet, InvalidToken
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from faircatch.context import get_config
from faircatch.providers.errors import YahooReconnectError


def encrypt_token(token: str) -> str:
    return _create_cipher().encrypt(token.encode()).decode()


def decrypt_token(encrypted_token: str) -> str:
    """Raise `YahooReconnectError` for a token that was encrypted under another SECRET_KEY."""
    try:
        return _create_cipher().decrypt(encrypted_token).decode()
    except InvalidToken as error:
        raise YahooReconnectError from error


def _create_cipher() -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=None, info=b"faircatch yahoo tokens")
    key = derivation.derive(get_config().secret_key.get_secret_value().encode())
    return Fernet(urlsafe_b64encode(key))
