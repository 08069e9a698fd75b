def seed_voice() -> None:
    pass
