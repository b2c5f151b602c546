import pytest

from tests.support.sessions import sign_in


def post_sign_in(app, forwarded_for):
    headers = {"X-Forwarded-For": forwarded_for}
    return app.test_client().post("/auth/google", json={"token": "invalid"}, headers=headers)


@pytest.mark.parametrize(
    ("scope", "method", "path"),
    [
        ("linking", "POST", "/links"),
        ("export", "POST", "/account/exports"),
        ("geocoding", "GET", "/geocode"),
        ("search", "GET", "/benefits"),
        ("search", "GET", "/catalog"),
        ("search", "GET", "/providers"),
        ("search", "POST", "/estimates"),
    ],
)
def test_request_over_the_limit_gets_a_reply_that_names_it(build_app, scope, method, path):
    client = sign_in(build_app(**{f"rate_limit_{scope}": "1/hour"}))
    client.open(path, method=method)

    response = client.open(path, method=method)

    assert (response.status_code, response.json) == (
        429,
        {"code": "too_many_requests", "message": f"The {scope} limit of 1/hour was reached."},
    )


def test_reply_over_the_limit_says_when_to_retry(build_app):
    client = sign_in(build_app(rate_limit_search="1/hour"))
    client.get("/insurers")

    response = client.get("/insurers")

    assert int(response.headers["Retry-After"]) == pytest.approx(3600, abs=60)


def test_users_at_one_address_have_separate_limits(build_app):
    app = build_app(rate_limit_search="1/hour")
    sign_in(app).get("/insurers")

    assert sign_in(app).get("/insurers").status_code == 200


def test_limit_of_a_user_spans_sessions_and_processes(build_app, require_redis):
    first_app, second_app = (build_app(rate_limit_search="1/hour") for _ in range(2))
    sign_in(first_app, "subject-1").get("/insurers")

    assert sign_in(second_app, "subject-1").get("/insurers").status_code == 429


def test_clients_behind_the_proxy_have_separate_sign_in_limits(build_app):
    app = build_app(rate_limit_sign_in="1/hour")
    post_sign_in(app, forwarded_for="192.0.2.1")

    assert post_sign_in(app, forwarded_for="192.0.2.2").status_code == 401


def test_address_that_the_client_prepends_does_not_reset_the_sign_in_limit(build_app):
    app = build_app(rate_limit_sign_in="1/hour")
    post_sign_in(app, forwarded_for="192.0.2.1")

    assert post_sign_in(app, forwarded_for="192.0.2.2, 192.0.2.1").status_code == 429


def test_forwarded_address_is_ignored_without_a_trusted_proxy(build_app):
    app = build_app(rate_limit_sign_in="1/hour", trusted_proxy_count=0)
    post_sign_in(app, forwarded_for="192.0.2.1")

    assert post_sign_in(app, forwarded_for="192.0.2.2").status_code == 429


def test_limit_applies_without_redis(build_app, unavailable_port):
    app = build_app(rate_limit_search="1/hour", redis_url=f"redis://127.0.0.1:{unavailable_port}")
    client = sign_in(app)

    statuses = [client.get("/insurers").status_code for _ in range(2)]

    assert statuses == [200, 429]
