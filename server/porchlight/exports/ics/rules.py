"""Converts an RRULE to Event's recurrence fields where that is exact, and expands it otherwise."""

from calendar import monthrange
from collections.abc import Iterator
from datetime import date, datetime
from itertools import count, islice, takewhile
from typing import Any

from dateutil.rrule import rrulestr
from icalendar import vRecur

from porchlight.events.models import LAST_WEEK_OF_MONTH, MAX_RECURRENCE_INTERVAL, Recurrence

WEEKDAY_CODES = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"]
WEEKS_OF_MONTH = (1, 2, 3, 4, LAST_WEEK_OF_MONTH)
SHORTEST_MONTH_LENGTH = 28
LONGEST_MONTH_LENGTH = 31
COMMON_YEAR = 2001

CALENDAR_FREQUENCIES = ("DAILY", "WEEKLY", "MONTHLY", "YEARLY")
LIMIT_PARTS = {"COUNT", "UNTIL"}
GENERAL_PARTS = {"FREQ", "INTERVAL", "WKST", *LIMIT_PARTS}
MAX_RULE_LENGTH = 300
MAX_ITERATION_COUNT = 50_000
# dateutil searches up to the year 9999 for a rule that never matches. The calendar repeats every
# 400 years, so iterating this many years later gives the same dates and ends that search early.
YEAR_SHIFT = 7600


class UnsupportedRuleError(ValueError):
    pass


def validate_rule(rule: Any) -> None:
    if not isinstance(rule, vRecur) or len(rule.to_ical()) > MAX_RULE_LENGTH:
        raise UnsupportedRuleError("RRULE must be one readable rule")
    frequency = rule.get("FREQ", [None])[0]
    if frequency not in (*CALENDAR_FREQUENCIES, "HOURLY"):
        raise UnsupportedRuleError(f"FREQ must be HOURLY or longer, got {frequency}")
    if frequency in ("HOURLY", "DAILY") and "BYSETPOS" in rule:
        raise UnsupportedRuleError(f"BYSETPOS is not supported with FREQ={frequency}")
    if rule.get("INTERVAL", [1])[0] < 1 or rule.get("COUNT", [1])[0] < 1:
        raise UnsupportedRuleError("INTERVAL and COUNT must be positive")


def iterate_starts(rule: vRecur, first_start: datetime, last_start: datetime) -> Iterator[datetime]:
    """Yield the wall-clock starts from first_start, which always counts, to last_start."""

    def iterate_unlimited() -> Iterator[datetime]:
        yield first_start
        pattern = vRecur({name: rule[name] for name in rule if name not in LIMIT_PARTS})
        shifted_start = first_start.replace(year=first_start.year + YEAR_SHIFT)
        iteration_counter = count()
        try:
            for start in rrulestr(pattern.to_ical().decode(), dtstart=shifted_start):
                if next(iteration_counter) > MAX_ITERATION_COUNT:
                    raise ValueError(f"RRULE has over {MAX_ITERATION_COUNT} occurrences")
                if start > shifted_start:
                    yield start.replace(year=start.year - YEAR_SHIFT)
        except (ValueError, TypeError, IndexError, OverflowError) as error:
            raise UnsupportedRuleError(str(error)) from error

    starts = islice(iterate_unlimited(), rule.get("COUNT", [None])[0])
    return takewhile(lambda start: start <= max(last_start, first_start), starts)


def convert_rule(rule: vRecur, first_date: date) -> dict[str, Any] | None:
    """Return Event's recurrence fields, without the end date, or None if none are exact."""
    frequency = rule["FREQ"][0]
    interval = int(rule.get("INTERVAL", [1])[0])
    filters = {name: list(rule[name]) for name in rule if name not in GENERAL_PARTS}
    if frequency not in CALENDAR_FREQUENCIES or interval > MAX_RECURRENCE_INTERVAL:
        return None

    fields: dict[str, Any] | None
    if frequency == "DAILY" and interval == 1 and set(filters) == {"BYDAY"}:
        frequency = "WEEKLY"
    if frequency == "DAILY":
        fields = None if filters else {}
    elif frequency == "WEEKLY":
        week_start = rule.get("WKST", ["MO"])[0] if interval > 1 else "MO"
        fields = convert_weekly_filters(filters, first_date, week_start)
    elif frequency == "MONTHLY":
        fields = convert_day_filters(filters, first_date, SHORTEST_MONTH_LENGTH)
    else:
        fields = convert_yearly_filters(filters, first_date)
    if fields is None:
        return None
    return {"recurrence": Recurrence(frequency.lower()), "recurrence_interval": interval, **fields}


def convert_weekly_filters(
    filters: dict[str, list[Any]], first_date: date, week_start: str
) -> dict[str, Any] | None:
    codes = filters.get("BYDAY", [])
    if set(filters) - {"BYDAY"} or not {*codes, week_start} <= set(WEEKDAY_CODES):
        return None
    indexes = {WEEKDAY_CODES.index(code) for code in codes}
    # Our weeks start on Monday. Another start matters only if it separates the chosen days.
    sides = {index >= WEEKDAY_CODES.index(week_start) for index in {*indexes, first_date.weekday()}}
    if len(sides) > 1:
        return None
    return {"recurrence_weekdays": sorted(index + 1 for index in indexes)}


def convert_yearly_filters(
    filters: dict[str, list[Any]], first_date: date
) -> dict[str, Any] | None:
    if filters and filters.get("BYMONTH") != [first_date.month]:
        return None
    day_filters = {name: values for name, values in filters.items() if name != "BYMONTH"}
    _, month_length = monthrange(COMMON_YEAR, first_date.month)
    return convert_day_filters(day_filters, first_date, month_length)


def convert_day_filters(
    filters: dict[str, list[Any]], first_date: date, shortest_month_length: int
) -> dict[str, Any] | None:
    weekday = WEEKDAY_CODES[first_date.weekday()]
    codes = [code.removeprefix("+") for code in filters.get("BYDAY", [])]
    for week in WEEKS_OF_MONTH:
        is_prefixed = set(filters) == {"BYDAY"} and codes == [f"{week}{weekday}"]
        if is_prefixed or filters == {"BYDAY": [weekday], "BYSETPOS": [week]}:
            return {"recurrence_week_of_month": week}

    for day in range(1, LONGEST_MONTH_LENGTH + 1):
        # RFC 5545 skips a month that lacks the day, so a plain day is exact only if none does.
        is_plain = (filters or {"BYMONTHDAY": [first_date.day]}) == {"BYMONTHDAY": [day]}
        if (is_plain and day <= shortest_month_length) or filters == build_day_filters(day):
            return {"recurrence_day_of_month": None if day == first_date.day else day}
    if filters == {"BYMONTHDAY": [-1]}:
        return {"recurrence_day_of_month": LONGEST_MONTH_LENGTH}
    return None


def build_day_filters(day: int) -> dict[str, list[int]]:
    """The rule parts for day of the month, or the last day of a shorter month, as Outlook has."""
    if day <= SHORTEST_MONTH_LENGTH:
        return {"BYMONTHDAY": [day]}
    return {"BYMONTHDAY": list(range(SHORTEST_MONTH_LENGTH, day + 1)), "BYSETPOS": [-1]}
