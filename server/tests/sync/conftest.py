import pytest
from sqlalchemy import event


@pytest.fixture
def executed_statements(context):
    """The SQL that has run since this fixture was set up."""
    statements = []

    @event.listens_for(context.engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_):
        statements.append(statement)

    yield statements
    event.remove(context.engine, "before_cursor_execute", record_statement)
