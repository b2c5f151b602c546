"""An insurer whose replies a test sets, for the deviations that the fake insurer lacks."""

from flask import Flask, request

from tests.support.fhir import PATIENT_ID, build_bundle, build_coverage
from tests.support.links import parse_query

DISCOVERY_PATH = ".well-known/smart-configuration"
AUTHORIZATION_CODE = "authorization-code-1"


def build_token_reply(number=1, **overrides):
    """An override of None removes the field."""
    reply = {
        "access_token": f"access-token-{number}",
        "refresh_token": f"refresh-token-{number}",
        "token_type": "bearer",
        "patient": PATIENT_ID,
    }
    return {name: value for name, value in (reply | overrides).items() if value is not None}


class ScriptedInsurer:
    def __init__(self):
        self.app = Flask(__name__)
        self.app.route("/<prefix>/<path:path>", methods=["GET", "POST"])(self._handle_request)

    def reset_replies(self, base_url):
        self.base_url = base_url
        self._requests = []
        self._replies = {
            DISCOVERY_PATH: [
                {
                    "authorization_endpoint": "authorize",
                    "token_endpoint": "token",
                    "revocation_endpoint": "revoke",
                }
            ],
            "token": [build_token_reply(1), build_token_reply(2), build_token_reply(3)],
            "revoke": [{}],
            "Coverage": [build_bundle(build_coverage())],
            "ExplanationOfBenefit": [build_bundle()],
        }

    def set_replies(self, path, *replies):
        """Answer with `replies`, which are Flask return values, in order. The last one repeats."""
        self._replies[path] = list(replies)

    def set_coverages(self, *coverages):
        self.set_replies("Coverage", build_bundle(*coverages))

    def set_claims(self, *claims):
        self.set_replies("ExplanationOfBenefit", build_bundle(*claims))

    def get_requests(self, path):
        """Return each request's query and form parameters, with its "authorization" header."""
        return [fields for request_path, fields in self._requests if request_path == path]

    def link_member(self, client):
        """Return the reply to the completion request."""
        started = client.post("/links", json={"insurerId": "larkspur"}).json
        body = {"code": AUTHORIZATION_CODE, "state": parse_query(started["url"])["state"]}
        return client.post(f"/links/{started['id']}/complete", json=body)

    def _handle_request(self, prefix, path):
        fields = {**request.values, "authorization": request.headers.get("Authorization")}
        self._requests.append((path, fields))
        replies = self._replies.get(path, [("", 404)])
        reply = replies.pop(0) if len(replies) > 1 else replies[0]
        return reply() if callable(reply) else reply
