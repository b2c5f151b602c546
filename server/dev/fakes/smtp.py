"""An SMTP server that passes each message to a function."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

MessageListener = Callable[[EmailMessage], object]


class _Handler:
    def __init__(self, on_message: MessageListener) -> None:
        self._on_message = on_message

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        self._on_message(
            message_from_bytes(envelope.original_content or b"", policy=policy.default)
        )
        return "250 OK"


@contextmanager
def serve_smtp(port: int, on_message: MessageListener, **options: Any) -> Iterator[int]:
    """Listen on the loopback interface and yield `port`. `options` are those of aiosmtpd."""
    controller = Controller(
        _Handler(on_message), "127.0.0.1", port, server_hostname="localhost", **options
    )
    controller.start()
    try:
        yield port
    finally:
        controller.stop()


def print_message(message: EmailMessage) -> None:
    print(f"Mail to {message['To']}: {message['Subject']}\n{message.get_content()}", flush=True)
