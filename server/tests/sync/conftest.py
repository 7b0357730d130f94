import pytest
from sqlalchemy import event


@pytest.fixture
def capture_statements(client):
    def start_capture() -> list[str]:
        """Return a list that receives each SQL statement that is executed from now on."""
        statements = []
        engine = client.app.state.context.engine.sync_engine

        @event.listens_for(engine, "before_cursor_execute", named=True)
        def append_statement(statement, **_arguments):
            statements.append(statement)

        return statements

    return start_capture
