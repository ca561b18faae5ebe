"""Carries socket events between processes through Redis."""

import logging
from collections.abc import Iterator

from redis import ConnectionPool, RedisError
from redis.client import PubSub
from socketio import RedisManager

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1


class RecoveringRedisManager(RedisManager):  # type: ignore[misc]
    """Closes this process's sockets once a lost subscription is back.

    Redis keeps no events for an absent subscriber. Reconnecting makes each app catch up on the
    messages that it missed, and refuses the sessions that were revoked in the meantime.
    """

    has_missed_events = False

    def _listen(self) -> Iterator[bytes]:
        pool = ConnectionPool.from_url(self.redis_url, **self.redis_options)
        while True:
            try:
                with PubSub(pool, ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    if self.has_missed_events:
                        self.close_local_sockets()
                    for message in subscription.listen():
                        yield message["data"]
            except RedisError:
                logger.warning("The Redis subscription is lost; subscribing again")
                self.has_missed_events = True
                self.server.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def close_local_sockets(self) -> None:
        self.has_missed_events = False
        for socket_id, _ in list(self.get_participants("/", None)):
            self.server.start_background_task(self.server.disconnect, socket_id, ignore_queue=True)
