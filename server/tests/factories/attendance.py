from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory

from homerow.attendance.models import AttendanceRecord
from homerow.check_ins.models import CheckIn
from homerow.core.clock import convert_to_college_time, get_current_time
from homerow.courses.models import Course
from tests.factories.base import BaseFactory
from tests.factories.content import EventFactory


class CourseFactory(BaseFactory):
    class Meta:
        model = Course

    code = Sequence(lambda index: f"COURSE{index}")
    title = Sequence(lambda index: f"Course {index}")


class SubmissionFactory(BaseFactory):
    class Meta:
        abstract = True

    student_id = Sequence(lambda index: str(6_000_000 + index))
    recorded_at = LazyFunction(get_current_time)
    received_at = SelfAttribute("recorded_at")


class AttendanceRecordFactory(SubmissionFactory):
    class Meta:
        model = AttendanceRecord

    course = SubFactory(CourseFactory)
    session_date = LazyAttribute(lambda record: convert_to_college_time(record.recorded_at).date())


class CheckInFactory(SubmissionFactory):
    class Meta:
        model = CheckIn

    event = SubFactory(EventFactory)
