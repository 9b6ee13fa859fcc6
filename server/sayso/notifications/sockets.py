"""The Socket.IO server of one API process. A socket joins its user's and its session's room."""

import asyncio
import uuid
from typing import Any

import socketio
import structlog
from fastapi import FastAPI
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError
from starlette.concurrency import run_in_threadpool

from sayso.core.errors import ServiceUnavailableError, UnauthorizedError
from sayso.core.runtime import REDIS_TIMEOUT_SECONDS, Runtime
from sayso.notifications.socket_publishing import SocketBatch, get_channel_name
from sayso.users.auth_sessions import authenticate_token, find_revoked_session_ids
from sayso.users.models import AuthSession

logger = structlog.get_logger()

# A client sends nothing but its token.
MAX_CLIENT_MESSAGE_BYTES = 4096


class SocketServer:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        # The token is not a cookie, so a page of another origin has nothing to send.
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        )
        self._server.on("connect", self._accept_socket)
        self._server.on("disconnect", self._remove_socket)
        self._auth_session_id_by_socket_id: dict[str, uuid.UUID] = {}
        self._subscription_lock = asyncio.Lock()
        self._relay_task: asyncio.Task[None] | None = None
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=None)

    async def _accept_socket(self, socket_id: str, _environ: object, auth: Any) -> None:
        try:
            await self._ensure_subscription()
            auth_session = await run_in_threadpool(self._authenticate_handshake, auth)
        except UnauthorizedError:
            raise SocketRefusedError(UnauthorizedError.code) from None
        except (RedisError, SQLAlchemyError):
            logger.exception("socket_handshake_failed")
            raise SocketRefusedError(ServiceUnavailableError.code) from None
        await self._server.enter_room(socket_id, str(auth_session.user_id))
        await self._server.enter_room(socket_id, str(auth_session.id))
        self._auth_session_id_by_socket_id[socket_id] = auth_session.id

    async def _remove_socket(self, socket_id: str, _reason: str) -> None:
        self._auth_session_id_by_socket_id.pop(socket_id, None)

    def _authenticate_handshake(self, auth: Any) -> AuthSession:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str) or not token.isascii():
            raise UnauthorizedError
        with self._runtime.session_factory() as session:
            return authenticate_token(session, self._runtime.settings, token)

    async def _ensure_subscription(self) -> None:
        async with self._subscription_lock:
            if self._relay_task is None or self._relay_task.done():
                subscription = await subscribe_to_batches(self._runtime)
                self._relay_task = asyncio.create_task(self._relay_batches(subscription))

    async def _relay_batches(self, subscription: PubSub) -> None:
        try:
            async with subscription:
                async for message in subscription.listen():
                    await self._apply_batch(SocketBatch.model_validate_json(message["data"]))
        except Exception:
            logger.exception("socket_subscription_lost")
            # Events and revocations may be lost, so each app must authenticate and refetch again.
            await self._disconnect_room(None)

    async def _apply_batch(self, batch: SocketBatch) -> None:
        for auth_session_id in batch.revoked_auth_session_ids:
            await self._disconnect_room(auth_session_id)
        if batch.should_verify_sessions:
            await self._close_revoked_sockets()
        for emission in batch.emissions:
            # `emit` encodes its packet even for an empty room, and most users are not connected.
            if self._list_socket_ids(emission.user_id):
                await self._server.emit(emission.event_name, emission.payload, to=emission.user_id)

    async def _close_revoked_sockets(self) -> None:
        auth_session_ids = set(self._auth_session_id_by_socket_id.values())
        try:
            revoked_ids = await run_in_threadpool(self._find_revoked_ids, auth_session_ids)
        except SQLAlchemyError:
            logger.exception("socket_verification_failed")
            return
        for auth_session_id in revoked_ids:
            await self._disconnect_room(str(auth_session_id))

    def _find_revoked_ids(self, auth_session_ids: set[uuid.UUID]) -> set[uuid.UUID]:
        with self._runtime.session_factory() as session:
            return find_revoked_session_ids(session, auth_session_ids)

    async def _disconnect_room(self, room: str | None) -> None:
        for socket_id in self._list_socket_ids(room):
            await self._server.disconnect(socket_id)

    def _list_socket_ids(self, room: str | None) -> list[str]:
        """List the sockets in `room`, or all of them for `room=None`."""
        return [socket_id for socket_id, _ in self._server.manager.get_participants("/", room)]


async def subscribe_to_batches(runtime: Runtime) -> PubSub:
    redis = Redis.from_url(
        runtime.settings.redis_url.get_secret_value(),
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=None,
        socket_keepalive=True,
        # A silent reconnection would hide the messages that were missed.
        retry=Retry(NoBackoff(), retries=0),
    )
    subscription: PubSub = redis.pubsub(ignore_subscribe_messages=True)
    await subscription.subscribe(get_channel_name(runtime))
    return subscription


def mount_socket_server(app: FastAPI, runtime: Runtime) -> None:
    app.mount("/socket.io", SocketServer(runtime).asgi_app)
