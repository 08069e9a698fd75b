import pytest

from dev.database import delete_all_rows
from dev.seed import seed_database
from homerow.extensions import db


@pytest.fixture(scope="module")
def seed_rows(migrated_app, tmp_path_factory):
    """The rows of the development seed by table name, with referenced tables first."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        upload_directory = tmp_path_factory.mktemp("uploads")
        monkeypatch.setitem(migrated_app.config, "UPLOAD_DIRECTORY", upload_directory)
        with migrated_app.app_context():
            seed_database()
            rows_by_table_name = {
                table.name: db.session.execute(table.select()).mappings().all()
                for table in db.metadata.sorted_tables
            }
            delete_all_rows()
        yield rows_by_table_name


@pytest.fixture
def seeded_database(seed_rows):
    """Inserting the rows is faster than running the seed for each test."""
    for table_name, rows in seed_rows.items():
        if rows:
            db.session.execute(db.metadata.tables[table_name].insert(), rows)
    db.session.commit()
