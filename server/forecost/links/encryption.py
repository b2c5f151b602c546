"""Protects the insurer's tokens and identifiers in the database."""

import hashlib
import json
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken, MultiFernet

from forecost.clients.insurer_http import InsurerUnavailableError
from forecost.clients.smart import Grant
from forecost.settings import get_settings


def create_cipher() -> MultiFernet:
    keys = get_settings().token_encryption_keys
    return MultiFernet(Fernet(key.get_secret_value()) for key in keys)


def encrypt_grant(grant: Grant) -> bytes:
    return create_cipher().encrypt(grant.model_dump_json().encode())


def decrypt_grant(encrypted_grant: bytes) -> Grant:
    try:
        return Grant.model_validate_json(create_cipher().decrypt(encrypted_grant))
    except InvalidToken:
        # The link is kept, because it works again once the operator restores the key.
        raise InsurerUnavailableError("no TOKEN_ENCRYPTION_KEYS key decrypts the grant") from None


def hash_identifiers(*identifiers: object) -> str:
    """Return a digest to store in place of FHIR ids, which can contain the member ID."""
    return hashlib.sha256(json.dumps(identifiers, default=str).encode()).hexdigest()


def hash_patient(user_id: UUID, insurer_id: str, grant: Grant) -> str:
    return hash_identifiers(user_id, insurer_id, grant.patient)
