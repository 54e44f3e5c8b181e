"""The format of invite codes and links."""

import re
import secrets

from mateada.core.config import Settings

# Omits 0, 1, I, L and O, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 10
CODE_PATTERN = re.compile(f"[{CODE_ALPHABET}]{{{CODE_LENGTH}}}")
LINK_PATTERN = re.compile(f"CODE=({CODE_PATTERN.pattern})")
APP_URL_PREFIX = "mateada://"


def generate_invite_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def parse_invite_code(text: str) -> str | None:
    """Accepts a code in any case and with any separators, or text that contains an invite link."""
    if link_match := LINK_PATTERN.search(text.upper()):
        return link_match[1]
    code = "".join(filter(str.isalnum, text.upper()))
    return code if CODE_PATTERN.fullmatch(code) else None


def build_invite_path(code: str) -> str:
    # The code is in the query string, which the access log omits.
    return f"invite?code={code}"


def build_app_url(code: str) -> str:
    return APP_URL_PREFIX + build_invite_path(code)


def build_invite_url(code: str, settings: Settings) -> str:
    if settings.public_url is None:
        return build_app_url(code)
    return f"{str(settings.public_url).rstrip('/')}/{build_invite_path(code)}"
