from datetime import timedelta

from homerow.core.clock import get_current_time


def get_offset_time(**offset):
    """Return the current time plus timedelta(**offset)."""
    return get_current_time() + timedelta(**offset)
