"""Invented flavor profiles that give the demo reviews ratings that fit each yerba."""

from dataclasses import dataclass
from random import Random
from uuid import UUID

from mateada.catalog.reference_data import derive_variant_id, read_catalog

# Each tuple is (smoothness, bitterness, intensity).
DEFAULT_PROFILE = (3.9, 2.4, 2.8)
COUNTRY_PROFILES = {
    "AR": (3.4, 3.1, 3.3),
    "BR": (4.3, 2.0, 2.7),
    "PY": (2.4, 4.3, 4.1),
    "UY": (2.8, 4.1, 4.6),
}
BRAND_PROFILES = {
    "playadito": (4.7, 1.9, 2.5),
    "union": (4.5, 1.8, 2.0),
    "rosamonte": (2.7, 3.9, 4.5),
    "taragui": (2.9, 3.9, 3.6),
    "cruz-de-malta": (4.0, 2.8, 3.0),
    "la-merced": (4.1, 2.9, 3.5),
    "kraus": (4.4, 2.1, 2.6),
    "baldo": (3.8, 3.3, 4.4),
}
STYLE_OFFSETS = {
    "elaborated": (0.4, -0.3, -0.1),
    "flavored": (0.7, -0.9, -0.6),
    "no_stems": (-0.5, 0.5, 0.7),
}


@dataclass(frozen=True)
class DemoVariant:
    id: UUID
    style: str
    smoothness: float
    bitterness: float
    intensity: float

    @property
    def text_category(self) -> str:
        if self.style == "flavored":
            return "flavored"
        return "strong" if self.intensity >= 3.5 else "mild"


def build_demo_variants() -> dict[str, DemoVariant]:
    variants = {}
    for brand in read_catalog():
        country_profile = COUNTRY_PROFILES.get(brand["country"], DEFAULT_PROFILE)
        profile = BRAND_PROFILES.get(brand["slug"], country_profile)
        for variant in brand["variants"]:
            offsets = STYLE_OFFSETS.get(variant["style"], (0, 0, 0))
            axes = (mean + offset for mean, offset in zip(profile, offsets, strict=True))
            variants[variant["slug"]] = DemoVariant(
                derive_variant_id(variant["slug"]), variant["style"], *axes
            )
    return variants


def generate_ratings(random: Random, variant: DemoVariant, favorite: DemoVariant) -> dict[str, int]:
    """A drinker rates `variant` higher the closer its bitterness is to that of `favorite`."""
    means = {
        "overall": 4.8 - 0.7 * abs(variant.bitterness - favorite.bitterness),
        "smoothness": variant.smoothness,
        "bitterness": variant.bitterness,
        "intensity": variant.intensity,
        "value": 3.3 if variant.style == "elaborated" else 4.0,
    }
    return {name: min(5, max(1, round(random.gauss(mean, 0.5)))) for name, mean in means.items()}
