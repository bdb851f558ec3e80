from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.clock import get_current_time
from gable.models.surveys import Survey
from gable.models.sync import ChangeCounter


async def advance_change_sequences(session: AsyncSession) -> None:
    """Move every survey past every issued pull cursor, so each device pulls all of its surveys.

    A restore moves the counters back. Once a counter caught up with a device's cursor, that
    device would skip the changes in between. The offset is the time in milliseconds, so it also
    exceeds the cursors issued after an earlier restore of the same backup.
    """
    offset = int(get_current_time().timestamp() * 1000)
    await session.execute(update(Survey).values(change_sequence=Survey.change_sequence + offset))
    await session.execute(update(ChangeCounter).values(value=ChangeCounter.value + offset))
