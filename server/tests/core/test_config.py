import pytest
from pydantic import ValidationError

from mateada.core.config import Settings


@pytest.mark.parametrize("jwt_secret", ["changeme", "a" * 64])
def test_settings_reject_weak_jwt_secret(jwt_secret):
    with pytest.raises(ValidationError, match="JWT_SECRET must have at least 32"):
        Settings(database_url="postgresql:///unused", media_directory=".", jwt_secret=jwt_secret)
