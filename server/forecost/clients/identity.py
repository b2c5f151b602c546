"""What the sign-in provider clients have in common."""

from dataclasses import dataclass
from http import HTTPStatus

from forecost.errors import ApiError

REQUEST_TIMEOUT_SECONDS = 4


@dataclass(frozen=True)
class Identity:
    subject: str
    name: str | None
    # Present only when the provider has verified it.
    email: str | None


class SignInRefusedError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, "sign_in_refused", reason)


class SignInUnavailableError(ApiError):
    def __init__(self, provider_name: str) -> None:
        super().__init__(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "sign_in_unavailable",
            f"The token could not be verified because {provider_name} is unavailable.",
        )
