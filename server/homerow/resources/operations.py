from collections.abc import Sequence

from sqlalchemy import func, select

from homerow.extensions import db
from homerow.resources.models import Resource


def list_resources() -> Sequence[Resource]:
    return db.session.scalars(
        select(Resource).order_by(func.lower(Resource.title), Resource.id)
    ).all()
