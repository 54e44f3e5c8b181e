from collections.abc import Set
from datetime import date, timedelta

ONE_DAY = timedelta(days=1)


def count_consecutive_days(dates: Set[date], last_date: date) -> int:
    day_count = 0
    while last_date - day_count * ONE_DAY in dates:
        day_count += 1
    return day_count


def calculate_longest_streak(dates: Set[date]) -> int:
    last_dates = (day for day in dates if day + ONE_DAY not in dates)
    return max((count_consecutive_days(dates, last_date) for last_date in last_dates), default=0)


def calculate_current_streak(dates: Set[date], today: date) -> int:
    """A streak that reached yesterday is current until today ends."""
    if not dates or max(dates) + ONE_DAY < today:
        return 0
    return count_consecutive_days(dates, max(dates))
