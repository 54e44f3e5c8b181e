"""Finds the cities that a name or an address refers to."""

from collections.abc import Iterator
from enum import IntEnum, auto
from heapq import nlargest
from typing import NamedTuple

from mateada.geocoding.gazetteer import Gazetteer
from mateada.geocoding.geocoder import City
from mateada.geocoding.qualifiers import is_city_qualifier
from mateada.geocoding.text import normalize_name, split_address

MAX_RESULT_COUNT = 10
MAX_PREFIX_CANDIDATE_COUNT = 40
MAX_SEGMENT_COUNT = 6
MAX_NAME_WORD_COUNT = 7
# "Fifth Avenue New York" ends in a city, but "High Street" does not mean the town of Street.
MIN_SUFFIX_MATCH_POPULATION = 100_000


class MatchKind(IntEnum):
    SEGMENT_SUFFIX = auto()
    ALIAS_PREFIX = auto()
    NAME_PREFIX = auto()
    WHOLE_SEGMENT = auto()


class Match(NamedTuple):
    """The greater tuple is the better match."""

    kind: MatchKind
    qualifier_count: int
    population: int
    row_index: int


def match_segment(
    gazetteer: Gazetteer, words: list[str], later_segments: list[list[str]]
) -> Iterator[Match]:
    """Finds the city names in `words` that only their region or country follows."""
    spans = (
        (start, end)
        for start in range(len(words))
        for end in range(start + 1, min(start + MAX_NAME_WORD_COUNT, len(words)) + 1)
    )
    for start, end in spans:
        kind = MatchKind.WHOLE_SEGMENT if start == 0 else MatchKind.SEGMENT_SUFFIX
        for row_index in gazetteer.find_rows(" ".join(words[start:end])):
            population = gazetteer.populations[row_index]
            if kind is MatchKind.SEGMENT_SUFFIX and population < MIN_SUFFIX_MATCH_POPULATION:
                continue
            city = gazetteer.get_city(row_index)
            if end == len(words) or is_city_qualifier(words[end:], city):
                qualifier_count = sum(is_city_qualifier(later, city) for later in later_segments)
                yield Match(kind, qualifier_count, population, row_index)


def match_name_prefix(gazetteer: Gazetteer, prefix: str) -> Iterator[Match]:
    row_indexes = set(gazetteer.find_rows(prefix, match_prefix=True))
    candidates = ((gazetteer.populations[row_index], row_index) for row_index in row_indexes)
    for population, row_index in nlargest(MAX_PREFIX_CANDIDATE_COUNT, candidates):
        is_name_prefix = normalize_name(gazetteer.get_city(row_index).name).startswith(prefix)
        kind = MatchKind.NAME_PREFIX if is_name_prefix else MatchKind.ALIAS_PREFIX
        yield Match(kind, 0, population, row_index)


def match_cities(gazetteer: Gazetteer, query: str, *, match_prefix: bool) -> list[City]:
    segments = split_address(query)[-MAX_SEGMENT_COUNT:]
    matches: list[Match] = []
    for index, words in enumerate(segments):
        matches += match_segment(gazetteer, words, segments[index + 1 :])
    if match_prefix and (prefix := normalize_name(query)):
        matches += match_name_prefix(gazetteer, prefix)
    row_indexes = list(dict.fromkeys(match.row_index for match in sorted(matches, reverse=True)))
    return [gazetteer.get_city(row_index) for row_index in row_indexes[:MAX_RESULT_COUNT]]
