"""Production entry point, found by `gunicorn` and `flask`."""

import os

from homerow.app import create_app
from homerow.config import load_settings

app = create_app(load_settings(os.environ))
