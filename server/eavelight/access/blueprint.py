"""View decorators that authenticate, authorize and commit.

Put one directly under the route decorator, so that 401, 403 and 404 precede validation.
"""

from collections.abc import Callable
from functools import wraps
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, make_response, request

from eavelight.access.callers import Caller, UserCaller, authenticate_request, lock_user
from eavelight.access.idempotency import run_idempotently
from eavelight.access.permissions import get_access
from eavelight.access.schemas import Permission
from eavelight.database.session import begin_snapshot, commit
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.sync.revisions import lock_network

NETWORK_PATH = "/networks/<uuid:network_id>"
READ_METHODS = {"GET", "HEAD"}

View = Callable[..., object]
GuardedView = Callable[..., Response]


class GuardedBlueprint(APIBlueprint):
    def require_user(self, view: View) -> GuardedView:
        """Pass the signed-in user to `view` as `caller`. A write holds the user's row lock."""

        @wraps(view)
        def guarded_view(**arguments: object) -> Response:
            caller = authenticate_request()
            if not isinstance(caller, UserCaller):
                raise ApiError(ErrorCode.NOT_ALLOWED, "A gateway cannot use this route.")
            is_read = request.method in READ_METHODS

            def handle_request() -> Response:
                if not is_read:
                    lock_user(caller)
                return make_response(view(caller=caller, **arguments))

            return handle_request() if is_read else run_write(caller, handle_request)

        return self.doc(security="BearerAuth")(guarded_view)

    def require_permission(
        self, permission: Permission, *, admits_gateway: bool = False, is_read_only: bool = False
    ) -> Callable[[View], GuardedView]:
        """Replace the view's `network_id` argument with `access`, a NetworkAccess.

        A write holds the network's row lock until it commits. A GET, or any request to a view
        with `is_read_only`, sees one snapshot of the database instead.
        """

        def decorate(view: View) -> GuardedView:
            @wraps(view)
            def guarded_view(network_id: UUID, **arguments: object) -> Response:
                caller = authenticate_request()
                is_read = is_read_only or request.method in READ_METHODS

                def handle_request() -> Response:
                    if is_read:
                        receive_body()
                        begin_snapshot()
                    else:
                        lock_network(network_id)
                    access = get_access(caller, network_id)
                    if not (admits_gateway and access.is_gateway):
                        access.check_permission(permission)
                    return make_response(view(access=access, **arguments))

                return handle_request() if is_read else run_write(caller, handle_request)

            return self.doc(security="BearerAuth")(guarded_view)

        return decorate


def receive_body() -> None:
    """Receive the body between transactions, so that a slow upload holds no connection or lock."""
    commit()
    request.get_data()


def run_write(caller: Caller, handle_request: Callable[[], Response]) -> Response:
    receive_body()
    response = run_idempotently(caller.id, handle_request)
    commit()
    return response
