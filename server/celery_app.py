"""Entry point of Celery's beat and workers: `celery --app celery_app`."""

from homerow.jobs import create_celery
from wsgi import app as flask_app

app = create_celery(flask_app)
