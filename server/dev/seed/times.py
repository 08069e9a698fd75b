from datetime import datetime, timedelta

from homerow.core.clock import convert_to_college_time, get_current_time


def get_relative_time(day_offset: int, hour: int, minute: int = 0) -> datetime:
    """Return hour:minute in college time, day_offset days from today."""
    day = convert_to_college_time(get_current_time()) + timedelta(days=day_offset)
    return day.replace(hour=hour, minute=minute, second=0, microsecond=0)
