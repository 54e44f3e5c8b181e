import pytest

from mateada.geocoding.gazetteer_geocoder import GazetteerGeocoder


@pytest.fixture(scope="module")
def geocoder():
    return GazetteerGeocoder()


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("sao paulo", "São Paulo, BR"),
        ("  SÃO   PAULO ", "São Paulo, BR"),
        ("Nueva York", "New York City, US"),
        ("lodz", "Łódź, PL"),
        ("montev", "Montevideo, UY"),
        ("buenos ai", "Buenos Aires, AR"),
        ("Córdoba", "Córdoba, AR"),
        ("Córdoba, España", "Córdoba, ES"),
        ("cordoba espanha", "Córdoba, ES"),
        ("Barcelona, Venezuela", "Barcelona, VE"),
        ("Mar del Plata, Buenos Aires", "Mar del Plata, AR"),
        ("Palermo, Buenos Aires", "Buenos Aires, AR"),
        ("Av. Corrientes 1234, Buenos Aires", "Buenos Aires, AR"),
        ("av corrientes 1234 buenos aires", "Buenos Aires, AR"),
        ("Junín 800, C1113 Buenos Aires, Argentina", "Buenos Aires, AR"),
        ("Av. Rivadavia 5000, CABA", "Buenos Aires, AR"),
        ("Buenos Aires 450, Montevideo", "Montevideo, UY"),
        ("Av. 18 de Julio 1234, Montevideo", "Montevideo, UY"),
        ("Carrer de Verdi 48, 08012 Barcelona", "Barcelona, ES"),
        ("Rua dos Andradas, 1001 - Centro, Porto Alegre - RS", "Porto Alegre, BR"),
        ("Oranienstraße 12a, 10999 Berlin, Deutschland", "Berlin, DE"),
        ("123 Washington St, New York, NY 10006", "New York City, US"),
        ("350 Fifth Avenue New York", "New York City, US"),
        ("Defensa 900, Bs. As.", "Buenos Aires, AR"),
        ("9 de Julio", "Nueve de Julio, AR"),
        ("28 DE NOVIEMBRE, Santa Cruz", "28 de Noviembre, AR"),
        ("Mitre 850, 9 de Julio, Buenos Aires", "Nueve de Julio, AR"),
        ("Av. 9 de Julio 1000, Buenos Aires", "Buenos Aires, AR"),
        ("25 de Mayo 300, Buenos Aires", "Buenos Aires, AR"),
        ("Local 3, Corrientes 1234, Posadas", "Posadas, AR"),
        ("Suite 4, 12 Washington, Boulder", "Boulder, US"),
    ],
)
async def test_search_ranks_expected_city_first(geocoder, query, expected):
    city, *_ = await geocoder.search_cities(query, match_prefix=True)

    assert f"{city.name}, {city.country}" == expected


@pytest.mark.parametrize("query", ["Portland, Maine", "portland me"])
async def test_region_selects_among_cities_of_one_country(geocoder, query):
    city, *_ = await geocoder.search_cities(query, match_prefix=True)

    assert city.region == "Maine"


@pytest.mark.parametrize("address", ["Av. Corrientes 1234", "12 High Street", "montev", "%", ""])
async def test_address_without_city_matches_nothing(geocoder, address):
    assert await geocoder.search_cities(address, match_prefix=False) == []


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [(-34.91, -56.15, "America/Montevideo"), (-16.8, -179.99, "Pacific/Fiji")],
)
async def test_nearest_city_gives_time_zone(geocoder, lat, lng, expected):
    city = await geocoder.find_nearest_city(lat, lng)

    assert city.time_zone == expected


async def test_get_city_takes_geonames_id(geocoder):
    city = await geocoder.get_city(3441575)

    assert city.name == "Montevideo"
