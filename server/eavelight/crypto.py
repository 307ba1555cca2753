"""Protects stored secrets with the keys from the environment."""

import hashlib
import hmac
import secrets

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from eavelight.settings import get_settings

NONCE_BYTE_COUNT = 12
TOKEN_BYTE_COUNT = 24


def generate_token(prefix: str) -> str:
    return prefix + secrets.token_hex(TOKEN_BYTE_COUNT)


def hash_secret(secret: str) -> str:
    """Return a keyed hash, so that a copy of the database cannot confirm a guessed code."""
    key = get_settings().secret_key.get_secret_value().encode()
    # The prefix separates these hashes from token signatures, which use the same key.
    return hmac.new(key, f"stored-secret:{secret}".encode(), hashlib.sha256).hexdigest()


class Cipher:
    """AES-GCM under ENCRYPTION_KEY. A ciphertext decrypts only under its own `scope`."""

    def __init__(self, scope: bytes) -> None:
        key = get_settings().encryption_key.get_secret_value().encode()
        self._aes_gcm = AESGCM(hashlib.sha256(key).digest())
        self._scope = scope

    def encrypt(self, plaintext: str) -> str:
        nonce = secrets.token_bytes(NONCE_BYTE_COUNT)
        return (nonce + self._aes_gcm.encrypt(nonce, plaintext.encode(), self._scope)).hex()

    def decrypt(self, ciphertext: str) -> str:
        payload = bytes.fromhex(ciphertext)
        nonce, encrypted_bytes = payload[:NONCE_BYTE_COUNT], payload[NONCE_BYTE_COUNT:]
        return self._aes_gcm.decrypt(nonce, encrypted_bytes, self._scope).decode()
