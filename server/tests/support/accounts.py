from uuid import UUID


def get_user_id(client):
    return UUID(client.get("/account").json["id"])


def get_session_token(client):
    return client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")


def start_export(client):
    """Return the path at which the export's status is read."""
    return f"/account/exports/{client.post('/account/exports').json['id']}"


def complete_export(client, task_queue):
    """Return the export as it is after its task has run."""
    export_path = start_export(client)
    task_queue.run_tasks()
    return client.get(export_path).json
