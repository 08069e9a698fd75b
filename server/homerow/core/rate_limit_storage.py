"""Fixed-window counters in this process's memory."""

import math
import time
from threading import RLock
from typing import NamedTuple

from cachetools import TLRUCache
from limits.storage import Storage


class Window(NamedTuple):
    hit_count: int
    expires_at: float


class ExpiringMemoryStorage(Storage):
    """Replaces limits' MemoryStorage, which scans the counter of every caller each 10 ms."""

    def __init__(self) -> None:
        super().__init__()
        self.lock = RLock()
        self.windows: TLRUCache[str, Window] = TLRUCache(
            math.inf, ttu=lambda _key, window, _now: window.expires_at, timer=time.time
        )

    @property
    def base_exceptions(self) -> tuple[type[Exception], ...]:
        return ()

    def get_window(self, key: str, duration_seconds: int = 0) -> Window:
        """Return the current window of key, or an empty one that lasts duration_seconds."""
        with self.lock:
            return self.windows.get(key) or Window(0, time.time() + duration_seconds)

    def incr(self, key: str, expiry: int, amount: int = 1) -> int:
        with self.lock:
            hit_count, expires_at = self.get_window(key, expiry)
            self.windows[key] = Window(hit_count + amount, expires_at)
        return hit_count + amount

    def get(self, key: str) -> int:
        return self.get_window(key).hit_count

    def get_expiry(self, key: str) -> float:
        return self.get_window(key).expires_at

    def check(self) -> bool:
        return True

    def clear(self, key: str) -> None:
        with self.lock:
            self.windows.pop(key, None)

    def reset(self) -> None:
        with self.lock:
            self.windows.clear()
