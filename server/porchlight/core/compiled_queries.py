"""Querysets that the ORM translates to SQL once per process.

Building and compiling a queryset takes several times as long as PostgreSQL needs to answer a
lookup. Use these classes only for the lookups that run in every request or every write.
"""

from functools import cached_property
from typing import Any, Generic, TypeVar

from django.db import connection
from django.db.models import Expression, Field, Model, QuerySet

RecordT = TypeVar("RecordT", bound=Model)


class Parameter(Expression):
    """A filter value that the fetch methods receive as the keyword argument `name`."""

    template = "%s"

    def __init__(self, name: str) -> None:
        super().__init__(output_field=Field())
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        return self.template, [self]


class IdListParameter(Parameter):
    """A list of UUIDs, for an `in` lookup."""

    template = "(SELECT unnest(%s::uuid[]))"


class CompiledQuery:
    """Returns columns as psycopg loads them, so a JSONField stays unparsed text."""

    def __init__(self, queryset: QuerySet[Any, Any]) -> None:
        self.queryset = queryset

    @cached_property
    def statement(self) -> tuple[str, Any]:
        return self.queryset.query.sql_with_params()

    def fetch_rows(self, **values: Any) -> list[tuple[Any, ...]]:
        sql, parameters = self.statement
        arguments = [
            values[parameter.name] if isinstance(parameter, Parameter) else parameter
            for parameter in parameters
        ]
        with connection.cursor() as cursor:
            cursor.execute(sql, arguments)
            return cursor.fetchall()

    def fetch_column(self, **values: Any) -> list[Any]:
        return [row[0] for row in self.fetch_rows(**values)]


class CompiledRecordQuery(CompiledQuery, Generic[RecordT]):
    """Returns model instances. select_related names one non-null foreign key to load with them."""

    def __init__(self, queryset: QuerySet[RecordT], select_related: str | None = None) -> None:
        self.model = queryset.model
        self.column_names = list_column_names(self.model)
        self.relation: Any = None
        self.related_names: list[str] = []
        if select_related:
            self.relation = self.model._meta.get_field(select_related)
            self.related_names = list_column_names(self.relation.related_model)
        related_lookups = [f"{select_related}__{name}" for name in self.related_names]
        super().__init__(queryset.values_list(*self.column_names, *related_lookups))

    def fetch_records(self, **values: Any) -> list[RecordT]:
        return [self.build_record(row) for row in self.fetch_rows(**values)]

    def build_record(self, row: tuple[Any, ...]) -> RecordT:
        column_count = len(self.column_names)
        record = self.model.from_db(connection.alias, self.column_names, row[:column_count])
        if self.relation:
            related_record = self.relation.related_model.from_db(
                connection.alias, self.related_names, row[column_count:]
            )
            setattr(record, self.relation.name, related_record)
        return record


def list_column_names(model: type[Model]) -> list[str]:
    return [field.attname for field in model._meta.concrete_fields]
