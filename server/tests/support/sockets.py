import json

from websocket import create_connection

CONNECT_PACKET = "40"
DISCONNECT_PACKET = "41"
REFUSAL_PACKET = '44{"message":"session_expired"}'


def build_event_packet(name):
    return f'42["{name}"]'


class SocketClient:
    """A Socket.IO connection whose packets a test reads in order."""

    def __init__(self, port, auth, **websocket_options):
        url = f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket"
        self._websocket = create_connection(url, timeout=10, **websocket_options)
        self.receive_packet()  # Engine.IO's handshake.
        self._websocket.send(CONNECT_PACKET + json.dumps(auth))
        self.connect_reply = self.receive_packet()

    def receive_packet(self):
        return self._websocket.recv()

    def close(self):
        self._websocket.close()
