from contextlib import contextmanager

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url


@contextmanager
def stop_database(database_url):
    """End the connections to one database, and refuse new ones, as a stopped server does."""
    url = make_url(database_url)
    server_url = url.set(database="postgres").render_as_string(hide_password=False)
    allow_connections = SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with psycopg.connect(server_url, autocommit=True) as connection:
        connection.execute(allow_connections.format(Identifier(url.database), False))
        connection.execute(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = %s",
            [url.database],
        )
        try:
            yield
        finally:
            connection.execute(allow_connections.format(Identifier(url.database), True))


def test_request_gets_503_while_the_database_is_down(client, settings):
    with stop_database(settings.database_url):
        response = client.get("/account")

    assert (response.status_code, response.json["code"]) == (503, "unavailable")


def test_first_request_after_a_restart_succeeds(client, settings):
    with stop_database(settings.database_url):
        pass

    assert client.get("/account").status_code == 200


def test_server_recovers_after_failed_requests(client, settings):
    with stop_database(settings.database_url):
        client.get("/account")

    assert client.get("/account").status_code == 200


def test_health_check_fails_when_the_database_does_not_answer(build_app, unavailable_port):
    app = build_app(database_url=f"postgresql://127.0.0.1:{unavailable_port}/forecost")

    assert app.test_client().get("/health").status_code == 503
