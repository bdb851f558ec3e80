import json
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_data.random_source import RandomSource
from dev.demo_data.source_tables import ELEMENT_PROFILES, RATES
from gable.models.accounts import Organisation, User
from gable.models.enums import Role
from gable.models.portfolio import RenewalCost
from gable.models.rates import RateItem, RateSet

ACCOUNTS = json.loads((Path(__file__).parents[3] / "dev" / "accounts.json").read_text())

# The two lengths are coprime, so pairing by index gives every combination.
FIRST_NAMES = ["Priya", "Tom", "Siân", "Marcus", "Amina", "Callum", "Joanna", "Dev", "Ruth"]
LAST_NAMES = ["Nair", "Whitaker", "Pritchard", "Okafor", "Hussain", "Reid", "Kowalski", "Lindley"]

# Each set's age in days and its percentage of rates.csv, newest first.
RATE_SET_VERSIONS = ((200, 100), (1900, 88), (3800, 76))


@dataclass(frozen=True)
class DemoRateSet:
    id: UUID
    activated_at: datetime
    items_by_code: dict[str, RateItem]


@dataclass(frozen=True)
class DemoOrganisation:
    id: UUID
    admin: User
    demo_surveyor: User
    other_surveyors: list[User]
    deactivated_surveyor: User
    rate_sets: list[DemoRateSet]

    def get_active_rate_set(self, time: datetime) -> DemoRateSet:
        return next(rate_set for rate_set in self.rate_sets if rate_set.activated_at <= time)


async def create_organisation(
    session: AsyncSession, random: RandomSource, *, surveyor_count: int
) -> DemoOrganisation:
    org_id = random.generate_id()
    session.add(Organisation(id=org_id, name=ACCOUNTS["organisationName"]))
    await session.flush()

    def add_user(role: Role, *, email: str, display_name: str) -> User:
        sync_time = random.current_time - timedelta(minutes=random.randint(2, 50))
        user = User(
            id=random.generate_id(),
            org_id=org_id,
            role=role,
            email=email,
            display_name=display_name,
            created_at=random.choose_working_time(3800, 3900),
            has_signed_in=True,
            last_synced_at=sync_time if role == Role.SURVEYOR else None,
        )
        session.add(user)
        return user

    admin, demo_surveyor = (
        add_user(role, email=ACCOUNTS[role]["email"], display_name=ACCOUNTS[role]["displayName"])
        for role in (Role.ADMIN, Role.SURVEYOR)
    )
    *other_surveyors, deactivated_surveyor, invited_surveyor = (
        add_user(
            Role.SURVEYOR,
            email=f"surveyor{index + 1}@example.org",
            display_name=get_surveyor_name(index),
        )
        for index in range(surveyor_count + 2)
    )
    invited_surveyor.has_signed_in = False
    invited_surveyor.last_synced_at = None
    deactivated_surveyor.active = False
    deactivated_surveyor.last_synced_at = random.choose_working_time(400, 500)

    session.add_all(
        RenewalCost(org_id=org_id, element=key, unit_cost_pence=profile.renewal_cost_pounds * 100)
        for key, profile in ELEMENT_PROFILES.items()
        if profile.renewal_cost_pounds is not None
    )
    rate_sets = [
        await create_rate_set(session, random, org_id=org_id, age_days=age_days, percent=percent)
        for age_days, percent in RATE_SET_VERSIONS
    ]
    return DemoOrganisation(
        org_id, admin, demo_surveyor, other_surveyors, deactivated_surveyor, rate_sets
    )


def get_surveyor_name(index: int) -> str:
    return f"{FIRST_NAMES[index % len(FIRST_NAMES)]} {LAST_NAMES[index % len(LAST_NAMES)]}"


async def create_rate_set(
    session: AsyncSession, random: RandomSource, *, org_id: UUID, age_days: int, percent: int
) -> DemoRateSet:
    activated_at = random.choose_working_time(age_days, age_days)
    rate_set = RateSet(
        id=random.generate_id(),
        org_id=org_id,
        name=f"Demo rates {activated_at.year}",
        imported_at=activated_at,
        activated_at=activated_at,
        active=percent == 100,
        item_count=len(RATES),
    )
    session.add(rate_set)
    await session.flush()
    items = [
        RateItem(
            id=random.generate_id(),
            rate_set_id=rate_set.id,
            code=rate.code,
            description=rate.description,
            unit=rate.unit,
            rate_pence=int(rate.rate * percent),
        )
        for rate in RATES
    ]
    session.add_all(items)
    await session.flush()
    return DemoRateSet(rate_set.id, activated_at, {item.code: item for item in items})
