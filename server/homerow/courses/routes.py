from flask_smorest import Blueprint

from homerow.core.responses import cache_public_response
from homerow.core.schemas import Values, create_list_schema
from homerow.courses.operations import list_active_courses
from homerow.courses.schemas import CourseSchema

blueprint = Blueprint("courses", __name__)


@blueprint.get("/courses")
@cache_public_response
@blueprint.response(200, create_list_schema(CourseSchema))
def list_courses() -> Values:
    """List the courses that are not archived, by code"""
    return {"items": list_active_courses()}
