"""The errors and the time limit that all requests to an insurer share."""

import time
from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor
from http import HTTPStatus
from typing import TypeVar

import requests
from pydantic import BaseModel, ValidationError

from forecost.errors import ApiError

Result = TypeVar("Result")
Body = TypeVar("Body", bound=BaseModel)


class InsurerUnavailableError(ApiError):
    """An outage or a misconfiguration. `cause` is logged, so it holds no URL and no reply body."""

    def __init__(self, cause: str) -> None:
        super().__init__(
            HTTPStatus.SERVICE_UNAVAILABLE, "insurer_unavailable", "The insurer is unavailable."
        )
        self.cause = cause


class InsurerStatusError(InsurerUnavailableError):
    def __init__(self, insurer_status: int) -> None:
        super().__init__(f"the reply has HTTP status {insurer_status}")
        self.insurer_status = insurer_status


class GrantRejectedError(Exception):
    """The insurer does not accept the authorization code or the tokens."""


class Deadline:
    """One time limit for a sequence of requests."""

    def __init__(self, timeout_seconds: float) -> None:
        self._timeout_seconds = timeout_seconds
        self._end_time = time.monotonic() + timeout_seconds

    def send_request(self, send: Callable[..., Result]) -> Result:
        """Call `send(timeout=..., allow_redirects=False)` and wait until the deadline at most."""
        # The timeout of requests applies to each socket operation, so it bounds neither a DNS
        # lookup nor a body that arrives slowly. Waiting for a thread bounds both.
        executor = ThreadPoolExecutor(max_workers=1)
        future = executor.submit(send, timeout=self._get_remaining_seconds(), allow_redirects=False)
        executor.shutdown(wait=False)
        try:
            return self.wait_for_result(future)
        except requests.RequestException as error:
            # The exception's text holds the URL, and with it the patient id.
            raise InsurerUnavailableError(f"the request raised {type(error).__name__}") from None

    def wait_for_result(self, future: Future[Result]) -> Result:
        """At the deadline, a queued `future` is cancelled and a running one continues."""
        try:
            return future.result(self._end_time - time.monotonic())
        except TimeoutError:
            future.cancel()
            raise self._build_timeout_error() from None

    def _get_remaining_seconds(self) -> float:
        remaining_seconds = self._end_time - time.monotonic()
        if remaining_seconds <= 0:
            raise self._build_timeout_error()
        return remaining_seconds

    def _build_timeout_error(self) -> InsurerUnavailableError:
        return InsurerUnavailableError(f"the timeout of {self._timeout_seconds} s was reached")


def parse_response(response: requests.Response, model: type[Body]) -> Body:
    if response.status_code != HTTPStatus.OK:
        raise InsurerStatusError(response.status_code)
    try:
        return model.model_validate(response.json())
    except (requests.JSONDecodeError, ValidationError):
        # A validation error quotes its input, which can hold a member ID.
        raise InsurerUnavailableError(f"the reply is not a valid {model.__name__}") from None
