from collections.abc import Sequence

from sqlalchemy import select

from homerow.extensions import db
from homerow.modules.models import Module


def list_modules() -> Sequence[Module]:
    return db.session.scalars(select(Module).order_by(Module.year, Module.term, Module.code)).all()
