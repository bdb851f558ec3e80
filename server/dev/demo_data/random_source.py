from collections.abc import Mapping
from datetime import date, datetime, timedelta
from random import Random
from typing import TypeVar
from uuid import UUID

from gable.core.clock import get_current_time, get_uk_date, get_uk_day_start

OptionT = TypeVar("OptionT")

FRIDAY = 4


class RandomSource(Random):
    """A seeded generator whose dates are relative to the time of its creation."""

    def __init__(self, seed: int) -> None:
        super().__init__(seed)
        self.current_time = get_current_time()
        self.today = get_uk_date(self.current_time)

    def generate_id(self) -> UUID:
        return UUID(int=self.getrandbits(128), version=4)

    def choose_boolean(self, probability: float) -> bool:
        return self.random() < probability

    def choose_weighted(self, weights: Mapping[OptionT, float]) -> OptionT:
        return self.choices(list(weights), list(weights.values()))[0]

    def choose_working_time(self, min_age_days: int, max_age_days: int) -> datetime:
        """Return a past time in working hours. A weekend moves back to its Friday."""
        day = self.today - timedelta(days=self.randint(min_age_days, max_age_days))
        day -= timedelta(days=max(day.weekday() - FRIDAY, 0))
        return get_uk_day_start(day) + timedelta(minutes=self.randint(9 * 60, 15 * 60))

    def get_relative_date(self, day_count: int) -> date:
        return self.today + timedelta(days=day_count)
