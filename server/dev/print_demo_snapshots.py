"""Prints the first sync of the demo family's parent and child as JSON, for the app's tests."""

import os
import sys

import django
import orjson

from dev.run import prepare_database


def main() -> None:
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    django.setup()
    # These modules import models, which requires django.setup().
    from dev.demo import create_demo_family
    from porchlight.sync.pull import pull_changes

    prepare_database(is_reset=True)
    demo = create_demo_family()
    snapshots = {
        name: {"member_id": member.id, **pull_changes(member=member, cursor_text="")}
        for name, member in {"parent": demo.parent, "child": demo.child}.items()
    }
    sys.stdout.buffer.write(orjson.dumps(snapshots, option=orjson.OPT_UTC_Z))


if __name__ == "__main__":
    if not os.environ.get("DATABASE_SUFFIX"):
        sys.exit("Set DATABASE_SUFFIX: this command empties the database that it uses.")
    main()
