from tests.support.linking_fixtures import add_plan, enqueued_tasks, events, network

__all__ = ["add_plan", "enqueued_tasks", "events", "network"]
