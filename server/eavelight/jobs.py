"""The Celery application and its periodic jobs."""

from datetime import timedelta

from celery import Celery, Task
from flask import Flask

from eavelight.maintenance.tasks import purge_expired_rows

BROKER_TIMEOUT_SECONDS = 2
INTERVALS_BY_TASK = [(purge_expired_rows, timedelta(hours=1))]


def create_celery(app: Flask, broker_url: str) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in the stubs.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery("eavelight", broker=broker_url, task_cls=AppContextTask)
    celery.set_default()
    celery.conf.update(
        broker_transport_options={"socket_connect_timeout": BROKER_TIMEOUT_SECONDS},
        task_ignore_result=True,
    )
    for task, interval in INTERVALS_BY_TASK:
        celery.add_periodic_task(interval.total_seconds(), task.s())
    return celery
