"""The Celery application and its periodic jobs."""

from datetime import timedelta

from celery import Celery, Task
from flask import Flask

from eavelight.gateways.tasks import expire_gateway_presence
from eavelight.maintenance.tasks import purge_expired_rows
from eavelight.notifications.tasks import detect_incidents, send_notification_mail

BROKER_TIMEOUT_SECONDS = 2
INTERVALS_BY_TASK = [
    (expire_gateway_presence, timedelta(seconds=15)),
    (detect_incidents, timedelta(minutes=1)),
    (send_notification_mail, timedelta(seconds=30)),
    (purge_expired_rows, timedelta(hours=1)),
]


def create_celery(app: Flask, broker_url: str) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in the stubs.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery("eavelight", broker=broker_url, task_cls=AppContextTask)
    celery.set_default()
    celery.conf.update(
        broker_connection_max_retries=None,  # A worker outlasts a Redis outage of any length.
        broker_transport_options={
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_ignore_result=True,
        task_publish_retry_policy={"max_retries": 1},  # A request waits for the publication.
    )
    for task, interval in INTERVALS_BY_TASK:
        seconds = interval.total_seconds()
        # A run expires when the next is due, so a worker that was down skips the backlog.
        celery.add_periodic_task(seconds, task.s(), expires=seconds)
    return celery
