"""Encrypts queued email, so that the database and its backups never reveal a sign-in code."""

import hmac
import json
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet

from nowtleft.config import get_config


def create_cipher() -> Fernet:
    secret_key = get_config().secret_key.get_secret_value().encode()
    return Fernet(urlsafe_b64encode(hmac.digest(secret_key, b"mail-outbox", "sha256")))


def encrypt_content(subject: str, text_body: str, html_body: str) -> bytes:
    return create_cipher().encrypt(json.dumps([subject, text_body, html_body]).encode())


def decrypt_content(encrypted_content: bytes) -> tuple[str, str, str]:
    subject, text_body, html_body = json.loads(create_cipher().decrypt(encrypted_content))
    return subject, text_body, html_body
