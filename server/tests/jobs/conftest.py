import os

collect_ignore = [] if os.environ.get("TEST_REDIS_URL") else ["test_celery.py"]
