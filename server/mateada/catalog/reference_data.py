"""Loads the bundled catalog."""

import json
from pathlib import Path
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.catalog.models import Brand, CatalogStatus, Variant
from mateada.core.redirects import Redirect, resolve_id

CATALOG_PATH = Path(__file__).with_name("catalog.json")
CATALOG_NAMESPACE = UUID("6f0c1a52-8d0e-4a7b-9a43-5d3b6f1e2c70")


def derive_brand_id(slug: str) -> UUID:
    return uuid5(CATALOG_NAMESPACE, f"brand:{slug}")


def derive_variant_id(slug: str) -> UUID:
    return uuid5(CATALOG_NAMESPACE, f"variant:{slug}")


def read_catalog() -> list[dict[str, Any]]:
    catalog: list[dict[str, Any]] = json.loads(CATALOG_PATH.read_bytes())
    return catalog


async def load_catalog(db_session: AsyncSession) -> int:
    """Inserts only unseen slugs, so edits and merges stay. Returns the number of new variants."""
    catalog = read_catalog()
    seen_ids = set(
        await db_session.scalars(
            union(select(Brand.id), select(Variant.id), select(Redirect.source_id))
        )
    )
    db_session.add_all(
        Brand(
            id=derive_brand_id(brand["slug"]),
            name=brand["name"],
            country=brand["country"],
            description=brand["description"],
            colors=brand["colors"],
            status=CatalogStatus.ACTIVE,
        )
        for brand in catalog
        if derive_brand_id(brand["slug"]) not in seen_ids
    )
    await db_session.flush()
    variants = [
        Variant(
            id=derive_variant_id(variant["slug"]),
            brand_id=resolve_id(derive_brand_id(brand["slug"])),
            name=variant["name"],
            style=variant["style"],
            sort_index=sort_index,
            status=CatalogStatus.ACTIVE,
        )
        for brand in catalog
        for sort_index, variant in enumerate(brand["variants"])
        if derive_variant_id(variant["slug"]) not in seen_ids
    ]
    db_session.add_all(variants)
    await db_session.flush()
    return len(variants)
