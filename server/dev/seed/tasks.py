def seed_tasks() -> None:
    pass
