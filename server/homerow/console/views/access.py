from collections.abc import Callable
from functools import partial

from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from flask_admin.helpers import get_form_data
from sqlalchemy import select

from homerow.accounts.access import get_staff_user
from homerow.accounts.models import User
from homerow.accounts.operations import grant_staff_access, revoke_colleague_access
from homerow.accounts.sign_in import clear_email_lock, list_locked_emails
from homerow.console.forms import SchemaForm
from homerow.console.sign_in import EmailForm
from homerow.console.views.base import ConsoleView
from homerow.extensions import db


class StaffAccessView(ConsoleView):
    icon = "shield"

    @expose("/")
    def index_view(self) -> str:
        return self.render_page(EmailForm())

    @expose("/grant", methods=["POST"])
    def grant_access(self) -> ResponseReturnValue:
        return self.run_email_operation(grant_staff_access, "can now sign in to the console")

    @expose("/revoke", methods=["POST"])
    def revoke_access(self) -> ResponseReturnValue:
        operation = partial(revoke_colleague_access, get_staff_user())
        return self.run_email_operation(operation, "no longer has staff access")

    @expose("/unlock", methods=["POST"])
    def unlock_email(self) -> ResponseReturnValue:
        return self.run_email_operation(clear_email_lock, "is unlocked")

    def run_email_operation(
        self, operation: Callable[[str], None], result_text: str
    ) -> ResponseReturnValue:
        form = EmailForm(get_form_data())
        if form.validate():
            with form.catch_api_error("email"):
                operation(form.values["email"])
                db.session.commit()
                flash(f"{form.values['email']} {result_text}.", "success")
                return redirect(url_for(".index_view"))
        return self.render_page(form)

    def render_page(self, form: SchemaForm) -> str:
        statement = select(User.email).where(User.is_staff).order_by(User.email)
        return self.render(
            "console/access.html",
            form=form,
            staff_emails=db.session.scalars(statement).all(),
            locked_emails=list_locked_emails(),
        )
