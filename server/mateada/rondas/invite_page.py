"""The web page behind an invite link. It reads no Ronda, so it cannot confirm a guessed code."""

import re

from fastapi.responses import HTMLResponse

from mateada.core.templates import TEMPLATES
from mateada.rondas.invite_codes import build_app_url, parse_invite_code
from mateada.users.models import Language

LANGUAGE_PATTERN = re.compile(rf"(?:^|,)\s*({'|'.join(Language)})\b")
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
    "X-Robots-Tag": "noindex",
}


def choose_language(accept_language: str) -> Language:
    """Browsers list their languages in order of preference."""
    match = LANGUAGE_PATTERN.search(accept_language.lower())
    return Language(match[1]) if match else Language.ENGLISH


def render_invite_page(invite_text: str, *, accept_language: str) -> HTMLResponse:
    code = parse_invite_code(invite_text)
    template = TEMPLATES.get_template(f"invite_page/{choose_language(accept_language)}.html")
    html = template.render(code=code, app_url=code and build_app_url(code))
    return HTMLResponse(html, 200 if code else 404, PAGE_HEADERS)
