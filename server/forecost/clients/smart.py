"""The SMART App Launch client: OAuth 2 with PKCE."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import UTC, datetime
from functools import partial
from typing import Annotated

from authlib.integrations.base_client import OAuthError
from authlib.integrations.requests_client import OAuth2Session
from pydantic import BaseModel, ConfigDict, Field

from forecost.clients.fhir_resources import NoneIfInvalid
from forecost.clients.insurer_http import (
    Deadline,
    GrantRejectedError,
    InsurerStatusError,
    InsurerUnavailableError,
)
from forecost.clients.smart_discovery import SmartConfiguration, discover_endpoints


class Grant(BaseModel):
    """A token reply. Authlib derives `expires_at` from `expires_in`."""

    model_config = ConfigDict(coerce_numbers_to_str=True, hide_input_in_errors=True)

    access_token: str = Field(repr=False, pattern=r"^[ -~]+$")
    refresh_token: str | None = Field(default=None, repr=False)
    patient: str | None = Field(default=None, repr=False)
    expires_at: datetime | None = None
    # Medicare's extension, which is blank for a grant without an expiry.
    access_grant_expiration: Annotated[datetime | None, NoneIfInvalid] = None

    @property
    def is_access_token_expired(self) -> bool:
        return self.expires_at is not None and self.expires_at.astimezone(UTC) <= datetime.now(UTC)

    @property
    def ends_at(self) -> datetime | None:
        """When the member must log in again, where that is known."""
        return self.access_grant_expiration if self.refresh_token else self.expires_at


@dataclass(frozen=True)
class SmartClient:
    base_url: str
    client_id: str
    # None for a public client.
    client_secret: str | None = field(repr=False)
    redirect_url: str
    deadline: Deadline

    def build_authorization_url(self, scopes: str, state: str, code_verifier: str) -> str:
        url, _state = self._create_session().create_authorization_url(
            self._get_endpoints().authorization_endpoint,
            state=state,
            code_verifier=code_verifier,
            scope=scopes,
            aud=self.base_url,
        )
        return url

    def exchange_code(self, code: str, code_verifier: str) -> Grant:
        url = self._get_endpoints().token_endpoint
        with self._create_session() as session:
            return self._request_grant(
                partial(session.fetch_token, url, code=code, code_verifier=code_verifier)
            )

    def refresh_grant(self, grant: Grant) -> Grant:
        url = self._get_endpoints().token_endpoint
        with self._create_session() as session:
            reply = self._request_grant(partial(session.refresh_token, url, grant.refresh_token))
        return Grant(
            access_token=reply.access_token,
            refresh_token=reply.refresh_token or grant.refresh_token,
            patient=grant.patient,
            expires_at=reply.expires_at,
            access_grant_expiration=reply.access_grant_expiration or grant.access_grant_expiration,
        )

    def revoke_grant(self, grant: Grant) -> None:
        """Do nothing if the insurer has no revocation endpoint."""
        url = self._get_endpoints().revocation_endpoint
        if url is None:
            return
        with self._create_session() as session:
            token = grant.refresh_token or grant.access_token
            response = self.deadline.send_request(partial(session.revoke_token, url, token))
        if not response.ok:
            raise InsurerStatusError(response.status_code)

    def _request_grant(self, send: Callable[..., object]) -> Grant:
        # The original exceptions can quote a token, so they are not chained.
        try:
            return Grant.model_validate(self.deadline.send_request(send))
        except OAuthError as error:
            if error.error == "invalid_grant":
                raise GrantRejectedError from None
            if error.error == "invalid_client":
                raise InsurerUnavailableError("the client id or secret was refused") from None
            raise InsurerUnavailableError("the token request was refused") from None
        except ValueError:
            raise InsurerUnavailableError("the token reply is invalid") from None

    def _get_endpoints(self) -> SmartConfiguration:
        return discover_endpoints(self.base_url, self.deadline)

    def _create_session(self) -> OAuth2Session:
        return OAuth2Session(
            self.client_id,
            self.client_secret,
            redirect_uri=self.redirect_url,
            code_challenge_method="S256",
        )
