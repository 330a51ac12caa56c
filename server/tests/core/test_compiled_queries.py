import pytest

from porchlight.accounts.models import User
from porchlight.core.compiled_queries import (
    CompiledQuery,
    CompiledRecordQuery,
    IdListParameter,
    Parameter,
    list_column_names,
)
from porchlight.families.models import Family, Member


def get_column_values(record):
    return {name: getattr(record, name) for name in list_column_names(type(record))}


def test_each_fetch_uses_its_own_values(demo):
    query = CompiledQuery(Member.objects.filter(id=Parameter("id")).values_list("role"))

    roles = [query.fetch_column(id=member.id) for member in (demo.parent, demo.child)]

    assert roles == [["parent"], ["child"]]


def test_value_is_not_read_as_sql(demo):
    query = CompiledQuery(Member.objects.filter(display_name=Parameter("name")).values_list("id"))

    assert query.fetch_rows(name="' OR ''='") == []


@pytest.mark.parametrize("id_count", [0, 1, 2])
def test_id_list_matches_its_ids(demo, id_count):
    query = CompiledQuery(Member.objects.filter(id__in=IdListParameter("ids")).values_list("id"))
    member_ids = [demo.parent.id, demo.child.id][:id_count]

    assert sorted(query.fetch_column(ids=member_ids)) == sorted(member_ids)


@pytest.mark.parametrize("model", [User, Family, Member])
def test_record_equals_the_one_from_the_orm(demo, model):
    """Fails when a model gains a field that needs a converter, such as a JSONField."""
    expected = model.objects.first()
    query = CompiledRecordQuery(model.objects.filter(id=Parameter("id")))

    [record] = query.fetch_records(id=expected.id)

    assert get_column_values(record) == get_column_values(expected)


def test_related_record_loads_in_the_same_query(demo, django_assert_num_queries):
    query = CompiledRecordQuery(Member.objects.filter(id=Parameter("id")), select_related="family")

    with django_assert_num_queries(1):
        [member] = query.fetch_records(id=demo.child.id)
        family_name = member.family.name

    assert family_name == demo.family.name
