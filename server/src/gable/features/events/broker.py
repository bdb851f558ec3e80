import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from gable.authorization.caller import Caller
from gable.change_tracking.live_updates import UpdateTopic
from gable.features.events.schemas import CONNECTED_TOPIC, MessageTopic
from gable.models.enums import Role


class Subscription:
    """One socket's pending topics. Repeats are merged, so a slow client uses bounded memory."""

    def __init__(self, caller: Caller) -> None:
        self.caller = caller
        self._pending_topics: set[MessageTopic] = set()
        self._has_pending_topics = asyncio.Event()

    def add_topic(self, topic: MessageTopic) -> None:
        self._pending_topics.add(topic)
        self._has_pending_topics.set()

    async def take_topics(self) -> set[MessageTopic]:
        await self._has_pending_topics.wait()
        self._has_pending_topics.clear()
        topics, self._pending_topics = self._pending_topics, set()
        return topics


def is_in_audience(caller: Caller, audience_id: UUID, topic: UpdateTopic) -> bool:
    if audience_id == caller.org_id:
        return caller.role == Role.ADMIN or topic == UpdateTopic.RATES
    return audience_id == caller.user_id


class UpdateBroker:
    """Passes database notifications to the sockets of this worker."""

    def __init__(self) -> None:
        self._subscriptions: set[Subscription] = set()
        self._is_listening = False

    @contextmanager
    def subscribe_caller(self, caller: Caller) -> Iterator[Subscription]:
        subscription = Subscription(caller)
        if self._is_listening:
            subscription.add_topic(CONNECTED_TOPIC)
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    def set_listening(self, is_listening: bool) -> None:
        self._is_listening = is_listening
        if is_listening:
            for subscription in self._subscriptions:
                subscription.add_topic(CONNECTED_TOPIC)

    def dispatch_update(self, audience_id: UUID, topic: UpdateTopic) -> None:
        for subscription in self._subscriptions:
            if is_in_audience(subscription.caller, audience_id, topic):
                subscription.add_topic(topic)
