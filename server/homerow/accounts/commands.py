from collections.abc import Callable

import click
from flask.cli import AppGroup
from marshmallow import ValidationError

from homerow.accounts.operations import grant_staff_access, revoke_staff_access
from homerow.accounts.sign_in import clear_email_lock
from homerow.core.schemas import EmailAddress
from homerow.errors import ApiError
from homerow.extensions import db

staff_commands = AppGroup("staff", help="Manage staff access.")
account_commands = AppGroup("accounts", help="Manage sign-in locks.")
COMMAND_GROUPS = [staff_commands, account_commands]


def run_email_operation(operation: Callable[[str], None], email: str) -> None:
    try:
        operation(EmailAddress().deserialize(email))
    except (ApiError, ValidationError) as error:
        raise click.ClickException(str(error)) from error
    db.session.commit()


@staff_commands.command("add")
@click.argument("email")
def add_staff(email: str) -> None:
    """Grant staff access to EMAIL."""
    run_email_operation(grant_staff_access, email)
    click.echo(f"{email} has staff access.")


@staff_commands.command("remove")
@click.argument("email")
def remove_staff(email: str) -> None:
    """Revoke the staff access and the tokens of EMAIL."""
    run_email_operation(revoke_staff_access, email)
    click.echo(f"{email} no longer has staff access.")


@account_commands.command("unlock")
@click.argument("email")
def unlock_account(email: str) -> None:
    """Clear the 24-hour sign-in lock on EMAIL."""
    run_email_operation(clear_email_lock, email)
    click.echo(f"{email} is unlocked.")
