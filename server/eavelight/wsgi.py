"""The web entry point: `gunicorn -k gevent --worker-connections 4000 eavelight.wsgi:app`.

Do not pass --preload: psycopg yields to gevent only if it is imported after gevent's patching.
"""

from eavelight.production import create_production_app
from eavelight.realtime.sockets import start_message_queue_listener

app = create_production_app("gevent")
start_message_queue_listener()
