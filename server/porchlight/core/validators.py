from functools import cache
from zoneinfo import available_timezones

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _


@cache
def get_time_zone_names() -> set[str]:
    return available_timezones()


def validate_time_zone(name: str) -> None:
    if name not in get_time_zone_names():
        raise ValidationError(_("Choose a time zone from the list."))
