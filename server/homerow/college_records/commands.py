from pathlib import Path

import click
from flask.cli import AppGroup

from homerow.college_records.findings import describe_findings
from homerow.college_records.kinds import ImportKind
from homerow.college_records.models import ImportSource
from homerow.college_records.operations import describe_failure, import_file

college_record_commands = AppGroup("college-records", help="Import the college's exports.")
COMMAND_GROUPS = [college_record_commands]


@college_record_commands.command("import")
@click.argument("kind", type=click.Choice(ImportKind, case_sensitive=False))
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--dry-run", is_flag=True, help="Report the changes without applying them.")
@click.option("--confirm-removals", is_flag=True, help="Allow removing over a fifth of the rows.")
def import_export(kind: ImportKind, file: Path, dry_run: bool, confirm_removals: bool) -> None:
    """Replace the records of one kind with FILE, a CSV or XLSX export."""
    run = import_file(
        kind, file, ImportSource.COMMAND, dry_run=dry_run, confirm_removals=confirm_removals
    )
    if reasons := describe_failure(run):
        raise click.ClickException("\n".join(["Nothing was imported.", *reasons]))
    click.echo(
        f"{'Dry run' if dry_run else 'Imported'}: {run.added_count:,} added, "
        f"{run.changed_count:,} changed, {run.removed_count:,} removed, "
        f"{run.unchanged_count:,} unchanged, {run.skipped_count:,} skipped."
    )
    for line in describe_findings(run.skipped_rows, run.skipped_count):
        click.echo(line)
    if dry_run and run.needs_confirmation:
        click.echo("Importing this file requires --confirm-removals.")
