import json

from sayso.tasks import TASKS

FUNCTION_BY_TASK_NAME = {task.name: task.function for task in TASKS}


class RecordingTaskQueue:
    """Collects task calls. Nothing runs until the test calls `run_tasks`."""

    def __init__(self):
        self.calls = []

    def enqueue_task(self, call):
        self.calls.append(call)

    def run_tasks(self, runtime):
        """Run the calls that have no delay, and those that they enqueue in turn."""
        while call := next((call for call in self.calls if not call.delay_seconds), None):
            self.calls.remove(call)
            FUNCTION_BY_TASK_NAME[call.name](runtime, **json.loads(json.dumps(call.arguments)))
