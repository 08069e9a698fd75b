from factory import LazyFunction, Sequence, post_generation

from homerow.core.clock import get_current_time
from homerow.extensions import db
from homerow.grades.constants import ProgressStatus
from homerow.grades.models import Grade, ModuleProgress
from homerow.grades.operations import set_grade_sync_time
from tests.factories.base import BaseFactory
from tests.factories.content import ModuleFactory
from tests.support.times import get_offset_time


class GradeFactory(BaseFactory):
    class Meta:
        model = Grade

    module_id = LazyFunction(lambda: ModuleFactory().id)
    assessment = Sequence(lambda index: f"Assessment {index}")
    score = 64
    letter = "B"
    released_at = LazyFunction(lambda: get_offset_time(days=-1))

    @post_generation
    def set_sync_time(self, *args):
        set_grade_sync_time(get_current_time())
        db.session.commit()


class ModuleProgressFactory(BaseFactory):
    class Meta:
        model = ModuleProgress

    module_id = LazyFunction(lambda: ModuleFactory().id)
    status = ProgressStatus.PASSED
    credits_earned = 20
