from typing import Any

import psycopg

# PostgreSQL's protocol counts a statement's parameters in 16 bits.
MAX_PARAMETER_COUNT = 2**16 - 1


class UnlimitedParameterCursor(psycopg.Cursor[Any]):
    """Binds parameters on the server, and on the client when they exceed MAX_PARAMETER_COUNT.

    Django 5.2 does not split an `in` lookup, and a purge can name every message of a family.
    """

    def execute(self, query: Any, params: Any = None, **options: Any) -> Any:
        if params and len(params) > MAX_PARAMETER_COUNT:
            query, params = psycopg.ClientCursor(self.connection).mogrify(query, params), None
        return super().execute(query, params, **options)
