from datetime import timedelta

from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence

from homerow.announcements.models import Announcement, Category
from homerow.deadlines.models import Deadline
from homerow.events.models import Event
from homerow.modules.models import Module
from tests.factories.base import BaseFactory
from tests.support.times import get_offset_time


class AnnouncementFactory(BaseFactory):
    class Meta:
        model = Announcement

    title = Sequence(lambda index: f"Announcement {index}")
    body = "Body"
    category = Category.ACADEMIC


class EventFactory(BaseFactory):
    class Meta:
        model = Event

    title = Sequence(lambda index: f"Event {index}")
    description = "Description"
    venue = "Main Hall"
    start_at = LazyFunction(lambda: get_offset_time(days=2))
    end_at = LazyAttribute(lambda event: event.start_at + timedelta(hours=2))
    check_in_opens_at = SelfAttribute("start_at")
    check_in_closes_at = SelfAttribute("end_at")


class DeadlineFactory(BaseFactory):
    class Meta:
        model = Deadline

    title = Sequence(lambda index: f"Deadline {index}")
    details = "Details"
    due_at = LazyFunction(lambda: get_offset_time(days=2))


class ModuleFactory(BaseFactory):
    class Meta:
        model = Module

    code = Sequence(lambda index: f"MOD{index}")
    title = Sequence(lambda index: f"Module {index}")
    year = 1
    term = 1
    credits = 20
    description = "Description"
    outcomes = LazyFunction(list)
