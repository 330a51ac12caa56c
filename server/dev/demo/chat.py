from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.demo.family import DemoFamily
from dev.demo.images import add_demo_image
from porchlight.chat import services
from porchlight.chat.models import DirectMessagePermission, Thread
from porchlight.families.models import Member
from porchlight.sync.writes import FamilyWrite

DAY_MINUTES = 24 * 60


def get_member_ids(*members: Member) -> list[Any]:
    return sorted(member.id for member in members)


def get_thread(demo: DemoFamily, *members: Member) -> Thread:
    """The direct thread of two members, or the family thread when none are given."""
    return Thread.objects.get(family=demo.family, member_ids=get_member_ids(*members))


def get_permission(first: Member, second: Member) -> DirectMessagePermission:
    return DirectMessagePermission.objects.get(member_ids=get_member_ids(first, second))


def add_demo_records(write: FamilyWrite, demo: DemoFamily) -> None:
    def add_message(
        thread: Thread, sender: Member, age_minutes: int, text: str, **fields: Any
    ) -> None:
        sent_at = timezone.now() - timedelta(minutes=age_minutes)
        services.append_message(
            thread, write=write, sender=sender, text=text, sent_at=sent_at, **fields
        )

    def mark_read(thread: Thread, *readers: Member) -> None:
        for reader in readers:
            services.mark_thread_read(
                write=write, actor=reader, thread_id=thread.id, sequence=thread.last_sequence
            )

    amina, jonas, lena, emir = demo.parent, demo.co_parent, demo.child, demo.adult

    family = get_thread(demo)
    add_message(family, emir, DAY_MINUTES + 9, "Who’s in for pancakes on Sunday?")
    add_message(family, emir, DAY_MINUTES + 8, "This recipe: https://example.com/pancakes")
    add_message(family, lena, DAY_MINUTES, "🥞🙋")
    mark_read(family, emir)
    add_message(family, jonas, 24, "Running ten minutes late. Can someone start the rice?")
    add_message(family, lena, 22, "On it 🍚")
    add_message(family, amina, 21, "Thank you! Picking up Mateo from the pool now.")
    add_message(
        family, lena, 6, "I drew our house in art class", image_key=add_demo_image(write, lena)
    )
    add_message(family, amina, 4, "That’s going on the fridge 😄")
    mark_read(family, amina, jonas, lena)

    parents = get_thread(demo, amina, jonas)
    add_message(parents, amina, 95, "Did you order the roller skates?")
    mark_read(parents, amina, jonas)
    add_message(parents, jonas, 41, "Yes, they arrive on Thursday.")
    add_message(parents, jonas, 40, "I’ll hide them in the garage 🤫")

    mother_and_daughter = get_thread(demo, amina, lena)
    add_message(mother_and_daughter, lena, 2 * DAY_MINUTES + 5, "Can Mia sleep over on Friday?")
    add_message(mother_and_daughter, amina, 2 * DAY_MINUTES, "Sure, I’ll call her dad.")
    mark_read(mother_and_daughter, amina, lena)

    services.update_permission(
        get_permission(lena, emir), write=write, actor=amina, is_allowed=True
    )
    add_message(get_thread(demo, lena, emir), emir, 180, "Guitar lesson at five?")
