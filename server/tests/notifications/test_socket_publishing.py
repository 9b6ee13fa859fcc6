import dataclasses
import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from redis import ConnectionError as RedisConnectionError

from sayso.core.runtime import create_redis_client
from sayso.notifications.socket_publishing import deliver_socket_events, get_channel_name
from tests.factories.notifications import create_socket_events
from tests.support.outbox import list_socket_events


@pytest.fixture
def subscription(runtime):
    with runtime.redis.pubsub() as subscription:
        subscription.subscribe(get_channel_name(runtime))
        subscription.get_message(timeout=5)
        yield subscription


def read_batch_sizes(subscription):
    messages = iter(lambda: subscription.get_message(timeout=0.2), None)
    return [len(json.loads(message["data"])["emissions"]) for message in messages]


def test_fan_out_is_published_in_batches(runtime, session, user, subscription, task_queue):
    create_socket_events(session, user, 2500)

    task_queue.run_tasks(runtime)

    assert read_batch_sizes(subscription) == [1000, 1000, 500]


def test_concurrent_workers_publish_each_event_once(runtime, session, user, subscription):
    create_socket_events(session, user, 2500)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(deliver_socket_events, [runtime] * 4))

    assert sum(read_batch_sizes(subscription)) == 2500


def test_event_stays_in_the_outbox_while_redis_is_unreachable(runtime, session, user, tmp_path):
    create_socket_events(session, user)
    unreachable_redis = create_redis_client(f"unix://{tmp_path}/absent")

    with pytest.raises(RedisConnectionError):
        deliver_socket_events(dataclasses.replace(runtime, redis=unreachable_redis))

    assert len(list_socket_events(session)) == 1
