import re
from pathlib import Path

SOURCE_DIRECTORY = Path(__file__).parent.parent / "mateada"
FEATURE_ORDER = [
    "core",
    "visibility",
    "auth",
    "action_log",
    "geocoding",
    "catalog",
    "media",
    "users",
    "notifications",
    "badges",
    "follows",
    "blocks",
    "posts",
    "stores",
    "rondas",
    "reviews",
    "wishlist",
    "checkins",
    "stories",
    "reactions",
    "comments",
    "reports",
    "feed",
    "realtime",
    "recommendations",
    "statistics",
    "moderation",
    "accounts",
]


def list_imported_features(path):
    """Models are exempt: any feature may import them."""
    imports = re.findall(r"^from mateada\.(\w+)(\.\w+)? import", path.read_text(), re.MULTILINE)
    return [feature for feature, module in imports if module != ".models"]


def test_features_import_only_earlier_features():
    violations = [
        f"{path.relative_to(SOURCE_DIRECTORY)} imports {imported_feature}"
        for path in SOURCE_DIRECTORY.glob("*/*.py")
        for imported_feature in list_imported_features(path)
        if FEATURE_ORDER.index(imported_feature) > FEATURE_ORDER.index(path.parent.name)
    ]

    assert violations == []


def test_production_code_imports_no_development_code():
    pattern = re.compile(r"^\s*(from|import) (dev|tests|benchmarks)\b", re.MULTILINE)

    assert [
        path for path in SOURCE_DIRECTORY.rglob("*.py") if pattern.search(path.read_text())
    ] == []
