"""The words that tell cities of the same name apart: "Córdoba, España" or "Portland, ME"."""

import gettext
from functools import cache

import pycountry

from mateada.geocoding.geocoder import City
from mateada.geocoding.text import normalize_name

COUNTRY_NAME_LANGUAGES = ("es", "pt_BR", "de", "fr", "it", "pl")
COUNTRY_ABBREVIATIONS = {"US": "EEUU EE UU EUA", "GB": "UK"}


@cache
def list_country_words(country_code: str) -> list[str]:
    names = [country_code, COUNTRY_ABBREVIATIONS.get(country_code, "")]
    # Kosovo has a GeoNames code but no ISO entry.
    if country := pycountry.countries.get(alpha_2=country_code):
        names += [country.alpha_3, country.name]
        names += [
            gettext.translation("iso3166-1", pycountry.LOCALES_DIR, [language]).gettext(
                country.name
            )
            for language in COUNTRY_NAME_LANGUAGES
        ]
    return normalize_name(" ".join(names)).split()


@cache
def map_region_codes(country_code: str) -> dict[str, str]:
    return {
        normalize_name(region.name): region.code.partition("-")[2].lower()
        for region in pycountry.subdivisions
        if region.country_code == country_code
    }


def is_city_qualifier(words: list[str], city: City) -> bool:
    """Whether each of `words` begins a word of the city's region or country."""
    region = normalize_name(city.region)
    region_code = map_region_codes(city.country).get(region, "")
    qualifiers = [*region.split(), region_code, *list_country_words(city.country)]
    return all(any(qualifier.startswith(word) for qualifier in qualifiers) for word in words)
