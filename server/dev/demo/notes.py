from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.demo.family import DemoFamily
from dev.demo.images import add_demo_image
from porchlight.families.models import Member
from porchlight.notes.services import create_note
from porchlight.sync.writes import FamilyWrite


def add_demo_records(write: FamilyWrite, demo: DemoFamily) -> None:
    def add_note(author: Member, age_days: int, title: str, body: str, **fields: Any) -> None:
        edited_at = timezone.now() - timedelta(days=age_days)
        create_note(
            write=write, actor=author, title=title, body=body, edited_at=edited_at, **fields
        )

    add_note(
        demo.parent,
        12,
        "Wi-Fi and spare key",
        "Network: Maple House\nThe spare key is with Mrs Novak at number 14.",
        is_family_visible=True,
        is_pinned=True,
    )
    add_note(
        demo.co_parent,
        1,
        "Summer trip ideas",
        "A week at the lake, then two nights in the mountains. Dogs are welcome at the cabin: "
        "https://example.com/cabin\n\nBook by the end of March.",
        is_family_visible=True,
        attachment_keys=[add_demo_image(write, demo.co_parent, variant) for variant in (1, 2)],
    )
    add_note(
        demo.parent,
        0,
        "Lena’s surprise party",
        "Saturday at three, at the roller rink. Eight guests. Jonas bakes the lemon cake.",
        visible_to_ids=[demo.co_parent.id, demo.adult.id],
    )
    add_note(demo.parent, 4, "Gift ideas for Jonas", "Concert tickets, a new bread knife.")
    add_note(demo.adult, 3, "Song drafts", "Verse in E minor, chorus in G.")
