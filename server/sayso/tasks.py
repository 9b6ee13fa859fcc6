"""Every background task."""


TASKS = [
]
