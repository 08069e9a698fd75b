from homerow.core.staff_api import StaffResource, add_resource_routes, create_staff_blueprint
from homerow.courses.models import Course
from homerow.courses.schemas import StaffCourseSchema

COURSES = StaffResource(Course, StaffCourseSchema, [Course.code], is_descending=False)

blueprint = create_staff_blueprint("courses")
add_resource_routes(blueprint, "/courses", COURSES)
