"""Runs the server, a Celery worker, beat and an SMTP sink in one process. Needs only PostgreSQL."""

import argparse
import logging
import os
import signal
import sys
from contextlib import ExitStack
from threading import Thread

import psycopg
from celery import Celery
from celery.beat import Scheduler
from celery.beat import Service as BeatService
from flask_cors import CORS
from werkzeug.serving import make_server

from databases import create_temporary_database, get_configured_database_name, prepare_database
from dev_app import create_dev_app
from mail_sink import LOOPBACK_ADDRESS, MailSink, run_mail_sink

BROKER_POLLING_INTERVAL_SECONDS = 0.05
CORS_MAX_AGE_SECONDS = 600
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=5050, help="0 selects a free port")
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database, and drop it on exit"
    )
    return parser.parse_args()


def start_background_jobs(celery: Celery) -> None:
    celery.conf.broker_transport_options = {"polling_interval": BROKER_POLLING_INTERVAL_SECONDS}
    worker = celery.WorkController(pool_cls="solo")
    Thread(target=worker.start, daemon=True).start()
    beat = BeatService(celery, scheduler_cls=Scheduler)  # The default one writes a state file.
    Thread(target=beat.start, daemon=True).start()


def serve_api(database_url: str, mail_sink: MailSink, port: int) -> None:
    app = create_dev_app(database_url, mail_sink.port)
    CORS(app, expose_headers=["Retry-After"], max_age=CORS_MAX_AGE_SECONDS)

    @app.get("/dev/mail")
    @app.doc(hide=True)
    def list_mail() -> dict[str, object]:
        return {"messages": list(mail_sink.messages)}

    start_background_jobs(app.extensions["celery"])
    # The access log is off, because a webhook's path contains its token.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    host = os.environ.get("DEV_HOST") or LOOPBACK_ADDRESS
    server = make_server(host, port, app, threaded=True)
    print(f"API listening on http://{host}:{server.port}", flush=True)
    server.serve_forever()


def handle_stop_signal(_signal_number: int, _frame: object) -> None:
    """Exit through the context managers, and let no second signal interrupt their cleanup."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit()


def main() -> None:
    arguments = parse_arguments()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)
    with ExitStack() as stack:
        try:
            database_url = (
                stack.enter_context(create_temporary_database())
                if arguments.temporary_database
                else prepare_database(get_configured_database_name())
            )
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL. Cause: {cause}")
        serve_api(database_url, stack.enter_context(run_mail_sink()), arguments.port)


if __name__ == "__main__":
    main()
