def seed_resources() -> None:
    pass
