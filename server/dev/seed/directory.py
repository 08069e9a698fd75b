def seed_directory() -> None:
    pass
