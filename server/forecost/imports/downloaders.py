"""Creates an insurer's downloaders from its configuration."""

from authlib.common.errors import AuthlibBaseError
from authlib.integrations.requests_client import OAuth2Session
from authlib.oauth2.rfc6749 import OAuth2Token
from requests import PreparedRequest, RequestException
from requests.auth import AuthBase

from forecost.clients.downloads import CONNECT_AND_READ_TIMEOUT_SECONDS, Downloader, describe_source
from forecost.clients.host_policy import get_host
from forecost.errors import SourceError
from forecost.imports.configuration.schema import DirectoryConfig, InsurerConfig, OAuthConfig
from forecost.settings import find_secret, get_settings


def create_downloader(insurer: InsurerConfig) -> Downloader:
    """Return a downloader that sends no credentials."""
    return Downloader(
        _list_allowed_hosts(insurer), scratch_directory=get_settings().scratch_directory
    )


def create_directory_downloader(insurer: InsurerConfig, directory: DirectoryConfig) -> Downloader:
    """Return a downloader that sends the credentials of `directory` to its FHIR server."""
    return Downloader(
        _list_allowed_hosts(insurer),
        auth=_DirectoryAuth(directory),
        auth_url=str(directory.sources[0]),
        scratch_directory=get_settings().scratch_directory,
    )


def read_secret(variable_name: str) -> str:
    if secret := find_secret(variable_name):
        return secret
    raise SourceError(variable_name, "the environment variable is not set")


def _list_allowed_hosts(insurer: InsurerConfig) -> list[str]:
    sources = insurer.plan_files + insurer.review_files
    for network in insurer.networks:
        sources += network.rate_files + network.directory.sources
    return insurer.allowed_hosts + [get_host(url) for url in sources if isinstance(url, str)]


class _DirectoryAuth(AuthBase):
    def __init__(self, directory: DirectoryConfig) -> None:
        self._directory = directory
        self._token: OAuth2Token | None = None

    def __call__(self, request: PreparedRequest) -> PreparedRequest:
        if api_key := self._directory.api_key:
            request.headers[api_key.header] = read_secret(api_key.key_variable)
        if oauth := self._directory.oauth:
            if self._token is None or self._token.is_expired():
                self._token = _fetch_token(oauth)
            request.headers["Authorization"] = f"Bearer {self._token['access_token']}"
        return request


def _fetch_token(oauth: OAuthConfig) -> OAuth2Token:
    secret = read_secret(oauth.client_secret_variable)
    name = describe_source(oauth.token_url)
    try:
        with OAuth2Session(oauth.client_id, secret, scope=oauth.scopes) as session:
            token = session.fetch_token(
                oauth.token_url,
                grant_type="client_credentials",
                allow_redirects=False,
                timeout=CONNECT_AND_READ_TIMEOUT_SECONDS,
            )
    except AuthlibBaseError as error:
        raise SourceError(name, f"the server refused the credentials: {error.error}") from None
    except RequestException as error:
        raise SourceError(name, f"the token request failed: {type(error).__name__}") from None
    if "access_token" not in token:
        raise SourceError(name, "the reply has no access_token")
    return token
