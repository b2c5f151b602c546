"""Tracks how long the result of reading a directory stays correct if its files do not change."""

from datetime import date, timedelta

_ONE_DAY = timedelta(days=1)


class Validity:
    def __init__(self, today: date) -> None:
        self.today = today
        # Directories list providers by plan year.
        self.valid_through = date(today.year, 12, 31)

    def check_period(self, start: date | None, end: date | None) -> bool:
        """Return whether the period includes today, and record the day on which that changes."""
        if end and end < self.today:
            return False
        if start and start > self.today:
            self.limit_to(start - _ONE_DAY)
            return False
        if end:
            self.limit_to(end)
        return True

    def limit_to(self, last_day: date) -> None:
        self.valid_through = min(self.valid_through, last_day)
