from contextlib import suppress
from queue import Empty


class TaskQueue:
    """Takes the place of a worker, so that a test decides when the tasks in Redis run."""

    def __init__(self, app):
        self._celery = app.extensions["celery"]

    def pop_tasks(self):
        """Empty the queue, and return the (task, args) of each message."""
        tasks = []
        with (
            self._celery.connection_for_read() as connection,
            connection.SimpleQueue(self._celery.conf.task_default_queue, no_ack=True) as queue,
            suppress(Empty),
        ):
            while message := queue.get_nowait():
                tasks.append((self._celery.tasks[message.headers["task"]], message.payload[0]))
        return tasks

    def run_tasks(self):
        """Run each queued task, and its retries without their delays. Return the results."""
        return [task.apply(args) for task, args in self.pop_tasks()]
