"""Owns the database of one Playwright worker: `python -m dev.e2e_database`.

Creates and migrates DATABASE_URL, resets it for each line on standard input ("empty" leaves only
the staff account, "seeded" loads the seed), and drops it when standard input closes.
"""

import os
import sys

from flask_migrate import upgrade

from dev.app import create_app
from dev.database import create_missing_database, delete_all_rows, drop_database
from dev.logins import STAFF_EMAIL
from dev.seed import seed_database
from homerow.accounts.operations import grant_staff_access
from homerow.extensions import db


def reset_database(contents: str) -> None:
    delete_all_rows()
    if contents == "seeded":
        seed_database()
    else:
        grant_staff_access(STAFF_EMAIL)
        db.session.commit()


def serve_commands() -> None:
    database_url = os.environ["DATABASE_URL"]
    app = create_app()
    create_missing_database(database_url)
    try:
        with app.app_context():
            upgrade()
        print("ready", flush=True)
        for line in sys.stdin:
            with app.app_context():
                reset_database(line.strip())
            print("ready", flush=True)
    finally:
        drop_database(database_url)


if __name__ == "__main__":
    serve_commands()
