"""Creates, migrates and seeds the development database: `python -m dev.prepare`."""

from flask_migrate import upgrade
from sqlalchemy import select

from dev.app import create_app
from dev.database import create_missing_database
from dev.seed import seed_database
from homerow.accounts.models import User
from homerow.extensions import db


def prepare_database() -> None:
    app = create_app()
    create_missing_database(app.config["DATABASE_URL"])
    with app.app_context():
        upgrade()
        if db.session.scalar(select(User.id).limit(1)) is None:
            seed_database()


if __name__ == "__main__":
    prepare_database()
