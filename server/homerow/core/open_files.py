"""The process's limit on open files, which also counts its sockets."""

import resource


def raise_open_file_limit(file_count: int) -> None:
    """Raise the soft limit, which is usually 1,024, to file_count or to the hard limit."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    if soft_limit < file_count:
        resource.setrlimit(resource.RLIMIT_NOFILE, (min(file_count, hard_limit), hard_limit))
