"""Configures the OAuth client for an insurer."""

from forecost.clients.insurer_http import Deadline, InsurerUnavailableError
from forecost.clients.smart import SmartClient
from forecost.plans.models import Insurer
from forecost.settings import find_secret, get_settings

CALLBACK_PATH = "/links/callback"


def create_smart_client(insurer: Insurer, deadline: Deadline) -> SmartClient:
    return SmartClient(
        base_url=insurer.fhir_base_url,
        client_id=insurer.client_id,
        client_secret=_get_client_secret(insurer.client_secret_variable),
        redirect_url=f"{get_settings().public_url}{CALLBACK_PATH}",
        deadline=deadline,
    )


def _get_client_secret(variable_name: str | None) -> str | None:
    if variable_name is None:
        return None
    if secret := find_secret(variable_name):
        return secret
    raise InsurerUnavailableError(f"the environment variable {variable_name} is not set")
