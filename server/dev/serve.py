"""Prints the URLs and test logins, then runs the development server: `python -m dev.serve`."""

import os
import sys

from dev.logins import STAFF_EMAIL, STUDENT_EMAIL, UNLINKED_EMAIL
from dev.settings import get_dev_environment

SUMMARY = f"""
  App preview     http://localhost:8081
  API             http://localhost:8000
  Staff console   http://localhost:8000/console

  Test logins (the sign-in code is printed here)
  Student         {STUDENT_EMAIL}
  Unlinked        {UNLINKED_EMAIL}
  Staff           {STAFF_EMAIL}
"""

if __name__ == "__main__":
    print(SUMMARY, flush=True)
    # Binds every interface, so that a phone on the same network can connect.
    arguments = ["-m", "gunicorn", "--reload", "--bind=0.0.0.0:8000", "dev.app:create_app()"]
    os.execve(sys.executable, [sys.executable, *arguments], get_dev_environment())
