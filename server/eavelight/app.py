"""The application factory."""

import gc

from apiflask import APIFlask
from flask import Response
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from socketio import RedisManager
from werkzeug.middleware.proxy_fix import ProxyFix

from eavelight.api_request import ApiRequest
from eavelight.blueprints import BLUEPRINTS
from eavelight.database.session import ENGINE_OPTIONS, db, parse_database_url
from eavelight.errors.handlers import register_error_handlers
from eavelight.hooks.redaction import install_token_redaction
from eavelight.jobs import create_celery
from eavelight.limits import MAX_JSON_BODY_BYTES
from eavelight.openapi.document import configure_openapi
from eavelight.rate_limits import limiter
from eavelight.realtime.handlers import register_socket_handlers
from eavelight.realtime.sockets import socketio
from eavelight.settings import Backends, Settings

# Short enough that a write still responds in time when Redis accepts its event and never replies.
REDIS_TIMEOUT_SECONDS = 1.5
REDIS_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
# At Python's default, a bulk request spends about half of its time in garbage collection.
GC_ALLOCATION_THRESHOLD = 50_000


def create_api() -> APIFlask:
    """Create the routes and their OpenAPI document, which need no settings."""
    app = APIFlask(__name__, title="Eavelight", version="1.0.0", docs_path=None)
    app.request_class = ApiRequest
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    register_error_handlers(app)
    configure_openapi(app)
    app.after_request(add_default_headers)
    return app


def create_app(settings: Settings, backends: Backends) -> APIFlask:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    app = create_api()
    app.config.update(
        SETTINGS=settings,
        JWT_ACCESS_TOKEN_EXPIRES=False,  # The session's row holds the expiry, which use extends.
        JWT_SECRET_KEY=settings.secret_key.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender,
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        RATELIMIT_HEADERS_ENABLED=True,
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        RATELIMIT_STORAGE_OPTIONS=REDIS_OPTIONS,
        RATELIMIT_STORAGE_URI=backends.rate_limit_storage_url,
        SQLALCHEMY_DATABASE_URI=parse_database_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
    )
    install_token_redaction(app)
    db.init_app(app)
    limiter.init_app(app)
    JWTManager(app)
    Mail(app)
    app.extensions["celery"] = create_celery(app, backends.broker_url)

    queue_url = backends.message_queue_url
    socketio.init_app(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode=backends.async_mode,
        client_manager=RedisManager(queue_url, redis_options=REDIS_OPTIONS) if queue_url else None,
        # A socket authenticates with a token and never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        transports=["websocket"],
    )
    register_socket_handlers()

    # Applied last, so that Socket.IO's middleware sees the forwarded values too.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.proxy_count, x_proto=settings.proxy_count
    )
    return app


def add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
