from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random

from django.utils import timezone

from dev.demo.family import DemoFamily

WORDS = [
    "apple",
    "bike",
    "bread",
    "bus",
    "café",
    "ćevapi",
    "dentist",
    "dinner",
    "garden",
    "grandma",
    "guitar",
    "homework",
    "kitchen",
    "laundry",
    "library",
    "lunch",
    "market",
    "meeting",
    "milk",
    "museum",
    "park",
    "party",
    "piano",
    "picnic",
    "pool",
    "practice",
    "rice",
    "school",
    "shoes",
    "soccer",
    "station",
    "swim",
    "ticket",
    "tomato",
    "towel",
    "train",
    "trip",
    "visit",
    "walk",
    "window",
]
OPEN_SHARE = 0.02


@dataclass(frozen=True)
class Dataset:
    """Seeded helpers for generating a family's history."""

    demo: DemoFamily
    random: Random
    # Multiplies the record counts of the two-year data set.
    scale: float
    day_count: int

    def scale_count(self, two_year_count: int) -> int:
        return max(1, round(two_year_count * self.scale))

    def generate_text(self, word_count: int) -> str:
        return " ".join(self.random.choices(WORDS, k=word_count)).capitalize()

    def generate_past_time(self) -> datetime:
        return timezone.now() - timedelta(days=self.random.uniform(0, self.day_count))

    def choose_is_open(self) -> bool:
        return self.random.random() < OPEN_SHARE
