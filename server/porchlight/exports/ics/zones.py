"""Maps a file's TZID values to IANA zones.

icalendar resolves them too, but through a process-wide cache in which one family's
"Customized Time Zone" would answer for another's.
"""

from datetime import datetime, timedelta, tzinfo
from zoneinfo import ZoneInfo

from django.utils import timezone
from icalendar import Calendar, Timezone
from icalendar.timezone.windows_to_olson import WINDOWS_TO_OLSON

from porchlight.core.validators import get_time_zone_names

MAX_CUSTOM_ZONE_COUNT = 20
MAX_OBSERVANCE_COUNT = 4
OBSERVANCE_RULE_PARTS = {"FREQ", "INTERVAL", "BYMONTH", "BYDAY", "UNTIL", "WKST"}


def find_named_zone(tzid: str) -> ZoneInfo | None:
    """Accepts IANA names, Windows names, and IANA names after a vendor's /prefix/."""
    segments = tzid.strip().split("/")[-3:]
    suffixes = ["/".join(segments[index:]) for index in range(len(segments))]
    for name in [WINDOWS_TO_OLSON.get(tzid.strip(), ""), *suffixes]:
        if name in get_time_zone_names():
            return ZoneInfo(name)
    return None


def has_simple_observances(definition: Timezone) -> bool:
    """Only yearly transitions are evaluated, because other rules can run for minutes."""
    rules = [item["RRULE"] for item in definition.subcomponents if "RRULE" in item]
    return len(rules) <= MAX_OBSERVANCE_COUNT and all(
        isinstance(rule, dict)
        and set(rule) <= OBSERVANCE_RULE_PARTS
        and rule.get("FREQ") == ["YEARLY"]
        and len(rule.get("BYMONTH", [])) == len(rule.get("BYDAY", [])) == 1
        for rule in rules
    )


def get_weekly_offsets(zone: tzinfo) -> list[timedelta | None]:
    first_noon = datetime(timezone.now().year, 1, 1, 12, tzinfo=zone)
    return [(first_noon + timedelta(weeks=index)).utcoffset() for index in range(52)]


def find_equivalent_zone(definition: Timezone, preferred_zone: ZoneInfo) -> ZoneInfo | None:
    """Return an IANA zone that has definition's offsets throughout this year."""
    if not has_simple_observances(definition):
        return None
    try:
        offsets = get_weekly_offsets(definition.to_tz(lookup_tzid=False))
    except ValueError:
        return None
    candidates = [preferred_zone, *map(find_named_zone, WINDOWS_TO_OLSON)]
    return next((zone for zone in candidates if zone and get_weekly_offsets(zone) == offsets), None)


class ZoneResolver:
    def __init__(self, calendar: Calendar, family_zone: ZoneInfo) -> None:
        # The zone of floating times.
        self.default_zone = find_named_zone(str(calendar.get("X-WR-TIMEZONE", ""))) or family_zone
        definitions = [
            item
            for item in calendar.subcomponents
            if isinstance(item, Timezone) and not find_named_zone(str(item.get("TZID")))
        ]
        self.custom_zones = {
            str(item.get("TZID")): find_equivalent_zone(item, self.default_zone)
            for item in definitions[:MAX_CUSTOM_ZONE_COUNT]
        }

    def find_zone(self, tzid: str) -> ZoneInfo | None:
        return find_named_zone(tzid) or self.custom_zones.get(tzid)
