from collections.abc import Iterable
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.queries import execute_constant

NOTIFICATION_CHANNEL = "gable_updates"
SEND_NOTIFICATIONS = select(
    func.pg_notify(
        NOTIFICATION_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))).column_valued()
    )
)


class UpdateTopic(StrEnum):
    SURVEYS = auto()
    PROPERTIES = auto()
    RATES = auto()
    USERS = auto()
    HAZARD_CASES = auto()
    RENEWAL_COSTS = auto()


async def publish_update(
    session: AsyncSession, *, topic: UpdateTopic, org_id: UUID, user_ids: Iterable[UUID] = ()
) -> None:
    """On commit, notify the administrators of `org_id` and each user in `user_ids`."""
    payloads = [f"{audience_id}:{topic}" for audience_id in {org_id, *user_ids}]
    await execute_constant(session, SEND_NOTIFICATIONS, payloads=payloads)
