import ast
import json
from pathlib import Path

from mateada.core.errors import ApiError

ROOT_DIRECTORY = Path(__file__).parents[2]
ERROR_CLASS_NAMES = {error_class.__name__ for error_class in ApiError.__subclasses__()}
# The app raises these itself.
CLIENT_ERROR_CODES = {
    "content_too_large",
    "file_missing",
    "no_connection",
    "possible_duplicate_store",
    "review_conflict",
    "storage_full",
    "timeout",
    "unexpected",
    "upload_cancelled",
}


def list_code_arguments(call: ast.Call) -> list[ast.expr]:
    function_name = ast.unparse(call.func)
    if function_name in {*ERROR_CLASS_NAMES, "super().__init__"}:
        return call.args[:1]
    if function_name == "ErrorResponse":
        return [keyword.value for keyword in call.keywords if keyword.arg == "code"]
    return []


def find_server_codes() -> set[str]:
    paths = (ROOT_DIRECTORY / "server/mateada").rglob("*.py")
    nodes = [node for path in paths for node in ast.walk(ast.parse(path.read_bytes()))]
    calls = [node for node in nodes if isinstance(node, ast.Call)]
    return {
        str(node.value)
        for call in calls
        for argument in list_code_arguments(call)
        for node in ast.walk(argument)
        if isinstance(node, ast.Constant)
    }


def find_translated_codes() -> set[str]:
    """Reads English; the app's tests check that each language has the same keys."""
    return set(json.loads((ROOT_DIRECTORY / "mobile/src/i18n/en.json").read_bytes())["errors"])


def test_every_error_code_has_a_translation():
    assert find_server_codes() - find_translated_codes() == set()


def test_every_error_translation_has_a_code():
    assert find_translated_codes() - find_server_codes() == CLIENT_ERROR_CODES
