"""The web entry point: run `gunicorn` in the directory of gunicorn.conf.py."""

from eavelight.production import create_production_app
from eavelight.realtime.sockets import start_message_queue_listener

app = create_production_app("gevent")
start_message_queue_listener()
