from collections.abc import Sequence
from fractions import Fraction
from functools import partial
from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.change_tracking.live_updates import UpdateTopic, publish_update
from gable.core.queries import enable_plan_reuse
from gable.features.rates.parsing import ParsedRate, parse_rates
from gable.features.rates.schemas import RateImportReport, RatePreviewRow
from gable.models.rates import RateItem, RateSet
from gable.spreadsheets.identifiers import build_identifier_key
from gable.spreadsheets.pipeline import MAX_PREVIEW_ROW_COUNT
from gable.spreadsheets.schemas import ImportSource
from gable.spreadsheets.worker import run_in_worker_process


async def import_rate_set(
    session: AsyncSession,
    *,
    org_id: UUID,
    source: ImportSource,
    name: str,
    adjustment_percent: str,
) -> RateImportReport:
    report, rates = await run_in_worker_process(
        partial(parse_rates, source, Fraction(adjustment_percent))
    )
    current_rates = await load_active_rates(session, org_id=org_id)
    rate_set = None
    if rates and not source.dry_run:
        rate_set = await insert_rate_set(session, org_id=org_id, name=name, rates=rates)

    return RateImportReport(
        **dict(report),
        preview_rows=[
            RatePreviewRow(
                **rate._asdict(),
                current_rate_pence=current_rates.get(build_identifier_key(rate.code)),
            )
            for rate in rates[:MAX_PREVIEW_ROW_COUNT]
        ],
        rounded_count=sum(rate.is_rounded for rate in rates),
        removed_count=len(
            current_rates.keys() - {build_identifier_key(rate.code) for rate in rates}
        ),
        rate_set=rate_set,
    )


async def load_active_rates(session: AsyncSession, *, org_id: UUID) -> dict[str, int]:
    """Map the identifier key of each code in the active set to its rate in pence."""
    result = await session.execute(
        select(RateItem.code, RateItem.rate_pence)
        .join(RateSet)
        .where(RateSet.org_id == org_id, RateSet.active)
    )
    return {build_identifier_key(code): rate_pence for code, rate_pence in result}


async def insert_rate_set(
    session: AsyncSession, *, org_id: UUID, name: str, rates: Sequence[ParsedRate]
) -> RateSet:
    rate_set = RateSet(org_id=org_id, name=name, item_count=len(rates))
    session.add(rate_set)
    await session.flush()
    await enable_plan_reuse(session)
    await session.execute(
        insert(RateItem),
        [
            {
                "rate_set_id": rate_set.id,
                "code": rate.code,
                "description": rate.description,
                "unit": rate.unit,
                "rate_pence": rate.rate_pence,
            }
            for rate in rates
        ],
    )
    await publish_update(session, topic=UpdateTopic.RATES, org_id=org_id)
    return rate_set
