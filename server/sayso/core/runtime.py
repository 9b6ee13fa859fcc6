"""The connections that one process shares. An entry point builds them once and hands them in."""

import gc
from dataclasses import dataclass
from http.cookiejar import CookieJar, DefaultCookiePolicy

import httpx
from redis import Redis
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from sayso.core.clock import Clock
from sayso.core.database import create_database_engine
from sayso.core.http2_transport import ExclusiveHttp2Transport
from sayso.core.rate_limits import RateLimiter
from sayso.core.settings import Settings
from sayso.core.task_queue import CeleryTaskQueue, TaskQueue, create_session_factory

HTTP_TIMEOUT_SECONDS = 5
REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True, eq=False)
class Runtime:
    settings: Settings
    clock: Clock
    engine: Engine
    session_factory: sessionmaker[Session]
    redis: Redis
    http_client: httpx.Client
    task_queue: TaskQueue
    rate_limiter: RateLimiter


def create_runtime(settings: Settings, clock: Clock) -> Runtime:
    # The imported modules live as long as the process. Unless they are frozen, every full garbage
    # collection scans them, which pauses all requests and tasks for about 150 ms.
    gc.freeze()
    redis_url = settings.redis_url.get_secret_value()
    engine = create_database_engine(settings)
    task_queue = CeleryTaskQueue(redis_url)
    redis = create_redis_client(redis_url)
    return Runtime(
        settings=settings,
        clock=clock,
        engine=engine,
        session_factory=create_session_factory(engine, task_queue),
        redis=redis,
        http_client=create_http_client(),
        task_queue=task_queue,
        rate_limiter=RateLimiter(redis),
    )


def create_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(redis_url, decode_responses=True, socket_timeout=REDIS_TIMEOUT_SECONDS)


def create_http_client() -> httpx.Client:
    return httpx.Client(
        timeout=HTTP_TIMEOUT_SECONDS,
        limits=httpx.Limits(max_connections=200, max_keepalive_connections=64),
        # Requests of all users share this client, so it stores no cookie.
        cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])),
        # APNs accepts HTTP/2 only.
        mounts={"https://*.push.apple.com": ExclusiveHttp2Transport()},
    )
