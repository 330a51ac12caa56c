"""Extracts each app's translatable messages into its catalogs, and compiles them. Needs gettext."""

import contextlib
from pathlib import Path

import django
from django.conf import settings
from django.core.management import call_command

APPS_DIRECTORY = Path(__file__).resolve().parents[1] / "porchlight"


def main() -> None:
    settings.configure()
    django.setup()
    for app_directory in sorted(path.parent for path in APPS_DIRECTORY.glob("*/migrations")):
        (app_directory / "locale").mkdir(exist_ok=True)
        with contextlib.chdir(app_directory):
            call_command(
                "makemessages",
                locale=["de", "bs", "es"],
                no_location=True,
                no_obsolete=True,
                no_wrap=True,
                verbosity=0,
            )
            call_command("compilemessages", verbosity=0)


if __name__ == "__main__":
    main()
