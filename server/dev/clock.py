from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """The system time, or `fixed_time`, plus an offset that tests can change."""

    def __init__(self, fixed_time: datetime | None = None) -> None:
        self.fixed_time = fixed_time
        self.offset = timedelta()

    def get_time(self) -> datetime:
        return (self.fixed_time or datetime.now(UTC)) + self.offset

    def advance_time(self, duration: timedelta) -> None:
        self.offset += duration
