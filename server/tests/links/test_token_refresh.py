from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier, Event

import pytest

from tests.support.fhir import build_bundle, build_coverage
from tests.support.links import link_member
from tests.support.scripted_insurer import build_token_reply

UNAUTHORIZED = ("", 401)
COVERAGE_BUNDLE = build_bundle(build_coverage())


def get_sent_refresh_tokens(insurer):
    return [fields["refresh_token"] for fields in insurer.get_requests("token")[1:]]


@pytest.mark.parametrize("status", [401, 403, 404])
def test_refused_read_is_repeated_with_a_refreshed_token(client, insurer, status):
    insurer.link_member(client)
    insurer.set_replies("Coverage", ("", status), COVERAGE_BUNDLE)

    response = client.get("/benefits")

    assert response.json["isStale"] is False
    assert insurer.get_requests("Coverage")[-1]["authorization"] == "Bearer access-token-2"


def test_link_outlives_several_single_use_refresh_tokens(client, time_machine):
    link_member(client)

    for _ in range(3):
        time_machine.shift(timedelta(days=2))
        response = client.get("/benefits")

    assert response.json["isStale"] is False


def test_refresh_token_is_kept_when_the_reply_has_none(client, insurer):
    insurer.link_member(client)
    insurer.set_replies("token", build_token_reply(2, refresh_token=None))

    for _ in range(2):
        insurer.set_replies("Coverage", UNAUTHORIZED, COVERAGE_BUNDLE)
        client.get("/benefits?refresh=true")

    assert get_sent_refresh_tokens(insurer) == ["refresh-token-1", "refresh-token-1"]


def test_two_concurrent_requests_refresh_once(client, insurer):
    barrier = Barrier(2, timeout=10)

    def refuse_both_requests():
        barrier.wait()
        return UNAUTHORIZED

    insurer.link_member(client)
    insurer.set_replies("Coverage", refuse_both_requests, refuse_both_requests, COVERAGE_BUNDLE)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(client.get, ["/benefits", "/benefits"]))

    assert [response.json["isStale"] for response in responses] == [False, False]
    assert get_sent_refresh_tokens(insurer) == ["refresh-token-1"]


def test_unlink_during_a_refresh_also_revokes_the_new_tokens(client, insurer):
    def reply_after_an_unlink():
        client.delete("/links/current")
        return build_token_reply(2)

    insurer.set_replies("token", build_token_reply(expires_in=-1), reply_after_an_unlink)
    insurer.link_member(client)

    response = client.get("/benefits")

    revoked_tokens = [fields["token"] for fields in insurer.get_requests("revoke")]
    assert revoked_tokens == ["refresh-token-1", "refresh-token-2"]
    assert response.json["code"] == "link_changed"


def test_refresh_that_outlasts_its_request_is_stored(client, insurer, monkeypatch):
    has_refresh_started, has_request_ended = Event(), Event()

    def reply_after_the_request():
        has_refresh_started.set()
        has_request_ended.wait(timeout=10)
        return build_token_reply(2)

    insurer.set_replies("token", build_token_reply(expires_in=-1), reply_after_the_request)
    insurer.link_member(client)

    with monkeypatch.context() as patch:
        patch.setattr("forecost.links.backoff.REQUEST_TIMEOUT_SECONDS", 0.5)
        client.get("/benefits")
    assert has_refresh_started.wait(timeout=10)
    has_request_ended.set()

    assert client.get("/benefits?refresh=true").json["isStale"] is False
    assert get_sent_refresh_tokens(insurer) == ["refresh-token-1"]
