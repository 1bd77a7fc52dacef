"""Keyed hashing and encryption, with one key per purpose derived from SECRET_KEY."""

import hmac
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet

from arrivage.core.settings import Settings


def derive_key(settings: Settings, purpose: str) -> bytes:
    return hmac.digest(settings.get_secret_key().encode(), purpose.encode(), "sha256")


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> bytes:
    return hmac.digest(derive_key(settings, purpose), value.encode(), "sha256")


def create_cipher(settings: Settings, purpose: str) -> Fernet:
    return Fernet(urlsafe_b64encode(derive_key(settings, purpose)))
