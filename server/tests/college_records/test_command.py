import pytest

from tests.factories.college_records import create_grades_csv
from tests.support.responses import get_item_values


@pytest.fixture
def run_import_command(app, tmp_path, stored_grades):
    path = tmp_path / "grades.csv"
    path.write_bytes(create_grades_csv(1))
    arguments = ["college-records", "import", "grades", str(path)]
    return lambda *options: app.test_cli_runner().invoke(args=[*arguments, *options])


def test_dry_run_prints_the_differences(run_import_command):
    assert "Dry run: 0 added, 1 changed, 4 removed" in run_import_command("--dry-run").output


def test_refused_import_exits_with_the_reason(run_import_command):
    result = run_import_command()

    assert result.exit_code == 1
    assert "would remove 4 of the 5 stored rows" in result.output


def test_confirmed_import_replaces_the_grades(run_import_command, get_grades):
    run_import_command("--confirm-removals")

    assert get_item_values(get_grades(), "score") == [64]
