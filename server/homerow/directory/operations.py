from collections.abc import Sequence

from sqlalchemy import func, select

from homerow.core.records import save_record
from homerow.core.schemas import Values
from homerow.directory.models import MAX_FAQ_POSITION, Club, Faq, StaffContact
from homerow.extensions import db


def list_clubs() -> Sequence[Club]:
    return db.session.scalars(select(Club).order_by(func.lower(Club.name), Club.id)).all()


def list_contacts() -> Sequence[StaffContact]:
    return db.session.scalars(
        select(StaffContact).order_by(func.lower(StaffContact.name), StaffContact.id)
    ).all()


def list_faqs() -> Sequence[Faq]:
    return db.session.scalars(select(Faq).order_by(Faq.position, Faq.id)).all()


def save_faq(faq: Faq, values: Values) -> Faq:
    if faq.position is None and "position" not in values:
        last_position = db.session.scalar(select(func.max(Faq.position))) or 0
        faq.position = min(last_position + 1, MAX_FAQ_POSITION)
    return save_record(faq, values)
