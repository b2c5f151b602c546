from dataclasses import dataclass
from urllib.parse import parse_qsl, urljoin, urlsplit

import requests

from dev.fakes.insurer.grants import load_grant
from dev.fakes.insurer.members import PASSWORD


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


@dataclass
class InsurerLogin:
    """A login at the fake insurer. `callback` holds the query parameters of its redirect."""

    link_id: str
    url: str
    callback: dict
    # The reply to the completion request, once link_member has sent it.
    link: dict | None = None

    @property
    def grant_state(self):
        return load_grant(self.callback["code"]).state

    def complete_link(self, client, **callback_overrides):
        body = self.callback | callback_overrides
        return client.post(f"/links/{self.link_id}/complete", json=body)

    def set_fault(self, fault):
        """`fault` is "rejected", "outage", "slow" or None."""
        body = {"code": self.callback["code"], "fault": fault}
        requests.post(urljoin(self.url, "faults"), json=body).raise_for_status()


def log_in_at_insurer(client, username="standard", insurer_id="larkspur", **form_overrides):
    started = client.post("/links", json={"insurerId": insurer_id})
    assert started.status_code == 200, started.json
    form = {"username": username, "password": PASSWORD} | form_overrides
    redirect = requests.post(started.json["url"], data=form, allow_redirects=False)
    callback = parse_query(redirect.headers["Location"])
    return InsurerLogin(started.json["id"], started.json["url"], callback)


def link_member(client, username="standard", insurer_id="larkspur"):
    """Link a test member. The insurer and its plans must already be in the database."""
    login = log_in_at_insurer(client, username, insurer_id)
    response = login.complete_link(client)
    assert response.status_code == 200, response.json
    login.link = response.json
    return login
