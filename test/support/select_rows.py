"""Prints the result of each SQL statement as JSON: `select_rows.py DATABASE_NAME STATEMENT...`."""

import json
import sys

from sqlalchemy import NullPool, create_engine, make_url

from dev.server.databases import get_database_url

database_name, *statements = sys.argv[1:]
url = make_url(get_database_url()).set(database=database_name)
with create_engine(url, poolclass=NullPool).connect() as connection:
    results = [
        [dict(row) for row in connection.exec_driver_sql(statement).mappings()]
        for statement in statements
    ]
print(json.dumps(results, default=float))
