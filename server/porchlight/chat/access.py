"""Derives threads, their members and the parents' permission rows from the family's members."""

from itertools import combinations
from typing import Any
from uuid import UUID

from django.db.models import Model

from porchlight.chat.models import DirectMessagePermission, Thread, ThreadMember
from porchlight.families.models import PARENT_ROLES, Member, Role
from porchlight.families.selectors import get_active_members
from porchlight.sync.writes import FamilyWrite

UNRESTRICTED_ROLES = (*PARENT_ROLES, Role.ADULT)
RESTRICTED_ROLES = (Role.CHILD, Role.SERVICE_WORKER)

# The sorted ids of two members. The family thread has the empty tuple.
MemberIds = tuple[UUID, ...]


def has_chat(member: Member) -> bool:
    return member.role in UNRESTRICTED_ROLES or member.chat_enabled


def needs_permission(first: Member, second: Member) -> bool:
    """A child or service worker may always message a parent."""
    pair = (first, second)
    has_restricted_member = any(member.role in RESTRICTED_ROLES for member in pair)
    return has_restricted_member and not any(member.is_parent for member in pair)


def update_chat_access(write: FamilyWrite) -> None:
    """Call after a change to a member or to a DirectMessagePermission."""
    members = list(
        get_active_members(write.family.id)
        .filter(role__in=UNRESTRICTED_ROLES + RESTRICTED_ROLES, user__isnull=False)
        .order_by("id")
    )
    forbidden_pairs = update_permissions(write, members)
    member_ids = [member.id for member in members if has_chat(member)]
    writable_pairs = [pair for pair in combinations(member_ids, 2) if pair not in forbidden_pairs]
    threads = update_threads(write, [(), *writable_pairs])
    update_thread_members(write, threads, member_ids)


def update_permissions(write: FamilyWrite, members: list[Member]) -> set[MemberIds]:
    """Keep one row per pair that needs a decision, and return the pairs that are not allowed."""
    rows = DirectMessagePermission.objects.filter(family=write.family)
    existing = {tuple(row.member_ids): row for row in rows}
    pairs: list[MemberIds] = [
        (first.id, second.id)
        for first, second in combinations(members, 2)
        if needs_permission(first, second)
    ]
    delete_rows(write, [row for pair, row in existing.items() if pair not in pairs])
    create_rows(
        write,
        [
            DirectMessagePermission(family=write.family, member_ids=list(pair))
            for pair in pairs
            if pair not in existing
        ],
    )
    return {pair for pair in pairs if pair not in existing or not existing[pair].is_allowed}


def update_threads(write: FamilyWrite, writable_keys: list[MemberIds]) -> list[Thread]:
    """Make exactly the threads of writable_keys writable, and return all of the family's."""
    threads = Thread.objects.filter(family=write.family)
    existing = {tuple(thread.member_ids): thread for thread in threads}
    for key, thread in existing.items():
        if thread.is_writable != (key in writable_keys):
            write.update_record(thread, is_writable=not thread.is_writable)
    new_threads = [
        Thread(family=write.family, is_family=not key, member_ids=list(key))
        for key in writable_keys
        if key not in existing
    ]
    create_rows(write, new_threads)
    return [*existing.values(), *new_threads]


def update_thread_members(
    write: FamilyWrite, threads: list[Thread], member_ids: list[UUID]
) -> None:
    """A member who gains access starts with nothing unread."""
    rows = ThreadMember.objects.filter(family=write.family)
    existing_keys = {(row.thread_id, row.member_id) for row in rows}
    delete_rows(write, [row for row in rows if row.member_id not in member_ids])
    create_rows(
        write,
        [
            ThreadMember(
                family=write.family,
                thread=thread,
                member_id=member_id,
                joined_sequence=thread.last_sequence,
                read_sequence=thread.last_sequence,
            )
            for thread in threads
            for member_id in member_ids
            if (thread.is_family or member_id in thread.member_ids)
            and (thread.id, member_id) not in existing_keys
        ],
    )


def create_rows(write: FamilyWrite, rows: list[Any]) -> None:
    if rows:
        model: type[Model] = type(rows[0])
        model._default_manager.bulk_create(rows)
        write.record_changes(model, [row.pk for row in rows])


def delete_rows(write: FamilyWrite, rows: list[Any]) -> None:
    if rows:
        model: type[Model] = type(rows[0])
        write.delete_records(model._default_manager.filter(pk__in=[row.pk for row in rows]))
