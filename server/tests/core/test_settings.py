import pytest

from homerow.config import load_settings


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "SECRET_KEY",
        "PUBLIC_URL",
        "DEPARTMENT_NAME",
        "DEPARTMENT_EMAIL",
        "COLLEGE_EMAIL_DOMAIN",
        "COLLEGE_TIME_ZONE",
        "MAIL_SERVER",
        "UPLOAD_DIRECTORY",
    ],
)
def test_missing_required_setting_is_named(environment, name):
    with pytest.raises(SystemExit, match=f"Setting {name}: Missing"):
        load_settings(environment | {name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite://"),
        ("COLLEGE_TIME_ZONE", "London"),
        ("COLLEGE_EMAIL_DOMAIN", "@college.example"),
        ("COLLEGE_DATE_ORDER", "YMD"),
    ],
)
def test_invalid_setting_is_named(environment, name, value):
    with pytest.raises(SystemExit, match=f"Setting {name}"):
        load_settings(environment | {name: value})


def test_several_workers_require_redis(environment):
    with pytest.raises(SystemExit, match="requires REDIS_URL"):
        load_settings(environment | {"WEB_CONCURRENCY": "2"})
