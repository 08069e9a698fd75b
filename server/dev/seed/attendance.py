def seed_attendance() -> None:
    pass
