from alembic import command
from alembic.config import Config

from app.core.database import ALEMBIC_CONFIG_PATH


def test_alembic_check_finds_no_difference_between_models_and_migrations(engine, tmp_path):
    output_path = tmp_path / "output.txt"
    with output_path.open("w") as output:
        command.check(Config(ALEMBIC_CONFIG_PATH, stdout=output, attributes={"engine": engine}))

    assert "No new upgrade operations detected" in output_path.read_text()
