from mateada.catalog.models import Brand
from mateada.catalog.reference_data import derive_brand_id, derive_variant_id, load_catalog
from mateada.core.redirects import Redirect


async def run_load(session_factory):
    async with session_factory.begin() as db_session:
        return await load_catalog(db_session)


async def test_first_load_inserts_every_variant(session_factory):
    assert await run_load(session_factory) == 186


async def test_second_load_keeps_edits(client, factory, session_factory):
    await run_load(session_factory)
    brand_id = derive_brand_id("taragui")
    await factory.update_row(Brand, brand_id, name="Edited")

    await run_load(session_factory)

    assert (await client.get(f"/brands/{brand_id}")).json()["name"] == "Edited"


async def test_load_skips_merged_variant(factory, session_factory, variant):
    await factory.insert_row(
        Redirect(source_id=derive_variant_id("taragui-con-palo"), target_id=variant.id)
    )

    assert await run_load(session_factory) == 185
