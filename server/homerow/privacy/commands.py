import click
from flask.cli import AppGroup

from homerow.accounts.commands import run_email_operation
from homerow.privacy.operations import delete_data_by_email

privacy_commands = AppGroup("privacy", help="Handle data deletion requests.")
COMMAND_GROUPS = [privacy_commands]


@privacy_commands.command("delete-data")
@click.argument("email")
def delete_data(email: str) -> None:
    """Run "Delete my data" for the account of EMAIL. This cannot be undone."""
    run_email_operation(delete_data_by_email, email)
    click.echo(f"The data of {email} is deleted.")
