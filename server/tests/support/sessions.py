from uuid import uuid4

from dev.fakes.google import issue_id_token


def sign_in(app, subject=None):
    """Return a test client that sends the session token of `subject`, by default a new user."""
    client = app.test_client()
    response = client.post("/auth/google", json={"token": issue_id_token(subject or uuid4().hex)})
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {response.json['sessionToken']}"
    return client
