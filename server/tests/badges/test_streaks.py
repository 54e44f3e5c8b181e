from datetime import date, timedelta

from hypothesis import given
from hypothesis import strategies as st

from mateada.badges.streaks import calculate_current_streak, calculate_longest_streak


@given(st.text(alphabet="x.", max_size=80))
def test_longest_streak_equals_longest_run(pattern):
    dates = {
        date(2027, 12, 1) + timedelta(days=index)
        for index, mark in enumerate(pattern)
        if mark == "x"
    }

    assert calculate_longest_streak(dates) == max(map(len, pattern.split(".")))


def test_current_streak_is_zero_after_missed_day():
    assert calculate_current_streak({date(2027, 3, 8)}, today=date(2027, 3, 10)) == 0


def test_current_streak_ignores_earlier_runs():
    dates = {date(2027, 3, day) for day in (1, 2, 3, 9, 10)}

    assert calculate_current_streak(dates, today=date(2027, 3, 10)) == 2
