import asyncio
from datetime import timedelta

import pytest

from mateada.core.errors import RateLimitError
from mateada.core.rate_limits import RateLimit

LIMIT = RateLimit("example", 3, timedelta(minutes=10))


@pytest.fixture
def rate_limiter(app, session_factory, clock):
    return app.state.rate_limiter


async def count_accepted_attempts(rate_limiter, attempt_count, subject="subject"):
    attempts = [rate_limiter.count_attempt(LIMIT, subject) for _ in range(attempt_count)]
    results = await asyncio.gather(*attempts, return_exceptions=True)
    return sum(not isinstance(result, RateLimitError) for result in results)


async def test_limit_holds_under_concurrent_attempts(rate_limiter):
    assert await count_accepted_attempts(rate_limiter, 10) == 3


async def test_limit_resets_after_window(rate_limiter, clock):
    await count_accepted_attempts(rate_limiter, 4)
    clock.advance_time(timedelta(minutes=10))

    assert await count_accepted_attempts(rate_limiter, 4) == 3


async def test_limit_is_per_subject(rate_limiter):
    await count_accepted_attempts(rate_limiter, 4)

    assert await count_accepted_attempts(rate_limiter, 1, "another subject") == 1
