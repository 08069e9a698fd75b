"""Environment variables for development. The process environment overrides each default."""

import os
from pathlib import Path

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///homerow_dev",
    "SECRET_KEY": "development-only-secret-key",
    "PUBLIC_URL": "http://localhost:8000",
    "DEPARTMENT_NAME": "School of Computing",
    "DEPARTMENT_EMAIL": "computing@college.example",
    "DEPARTMENT_PHONE": "020 7946 0142",
    "DEPARTMENT_OFFICE": "Room C1, Lovelace Building",
    "COLLEGE_EMAIL_DOMAIN": "college.example",
    "COLLEGE_TIME_ZONE": "Europe/London",
    "COLLEGE_DATE_ORDER": "DMY",
    "MAIL_SERVER": "127.0.0.1",
    "UPLOAD_DIRECTORY": str(Path(__file__).parents[1] / "instance" / "uploads"),
}


def get_dev_environment() -> dict[str, str]:
    return {**DEFAULT_ENVIRONMENT, **os.environ}
