from flask_smorest import Blueprint

from homerow.accounts.access import require_user
from homerow.accounts.models import SignedInUser
from homerow.core.schemas import Values
from homerow.grades import operations
from homerow.grades.schemas import GradeListSchema, ProgressSchema

blueprint = Blueprint("grades", __name__)


@blueprint.get("/me/grades")
@require_user
@blueprint.response(200, GradeListSchema)
def get_grades(user: SignedInUser) -> Values:
    """List the student's released grades, newest first"""
    return operations.get_grades(user.student_id)


@blueprint.get("/me/progress")
@require_user
@blueprint.response(200, ProgressSchema)
def get_progress(user: SignedInUser) -> Values:
    """Read the student's status in every module, and their credits for each year"""
    return operations.get_progress(user.student_id)
