def seed_tickets() -> None:
    pass
