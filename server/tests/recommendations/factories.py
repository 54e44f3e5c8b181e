"""A flavor is a tuple of (smoothness, bitterness, intensity)."""

from mateada.recommendations.flavor import Flavor


async def create_variant(
    factory, brand_name, flavor=None, *, country="AR", review_count=3, **overrides
):
    """Creates a brand with one variant, which `review_count` users rate with `flavor`."""
    brand = await factory.create_brand(name=brand_name, country=country)
    variant = await factory.create_variant(brand, **overrides)
    if flavor:
        await factory.create_reviews(variant, [Flavor(*flavor)._asdict()] * review_count)
    return variant


async def create_reviewed_variant(factory, user, brand_name, flavor, *, overall):
    variant = await create_variant(factory, brand_name)
    await factory.create_review(user, variant, overall=overall, **Flavor(*flavor)._asdict())
    return variant


def get_brand_names(response):
    return [item["brand"]["name"] for item in response.raise_for_status().json()["items"]]
