"""An index of the bundled GeoNames cities (CC BY 4.0), packed because every worker holds one."""

import gzip
import sys
from array import array
from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Sequence
from pathlib import Path

from mateada.geocoding.distance import calculate_distance_km
from mateada.geocoding.geocoder import City
from mateada.geocoding.text import normalize_name

GAZETTEER_PATH = Path(__file__).with_name("cities.tsv.gz")
MIN_KM_PER_LATITUDE_DEGREE = 111
# Names that are usual in addresses but missing from GeoNames, by its ID.
EXTRA_ALIASES = {"3435910": ["Bs As", "CABA", "Capital Federal"]}


class PackedStrings:
    """A read-only list in one buffer, which saves about 60 bytes for each string."""

    def __init__(self, strings: Iterable[str]) -> None:
        self.buffer = bytearray()
        self.offsets = array("I", [0])
        for string in strings:
            self.buffer += string.encode()
            self.offsets.append(len(self.buffer))

    def __len__(self) -> int:
        return len(self.offsets) - 1

    def __getitem__(self, index: int) -> str:
        return self.buffer[self.offsets[index] : self.offsets[index + 1]].decode()


class Gazetteer:
    """Identifies a city by its row index."""

    def __init__(self) -> None:
        self.city_ids = array("I")
        self.populations = array("I")
        self.latitudes = array("d")
        self.longitudes = array("d")
        labels = []
        name_entries: list[tuple[str, int]] = []
        with gzip.open(GAZETTEER_PATH, "rt", encoding="utf-8") as file:
            next(file)
            for row_index, line in enumerate(file):
                city_id, name, aliases, region, country, lat, lng, population, time_zone = (
                    line.rstrip().split("\t")
                )
                self.city_ids.append(int(city_id))
                self.populations.append(int(population))
                self.latitudes.append(float(lat))
                self.longitudes.append(float(lng))
                labels.append("\t".join([name, region, country, time_zone]))
                names = [name, *aliases.split("|"), *EXTRA_ALIASES.get(city_id, [])]
                name_entries += {(normalize_name(alias), row_index) for alias in names if alias}

        name_entries.sort()
        self.labels = PackedStrings(labels)
        self.sorted_names = PackedStrings(name for name, _ in name_entries)
        self.name_row_indexes = array("I", (row_index for _, row_index in name_entries))
        self.rows_by_latitude = array(
            "I", sorted(range(len(self.latitudes)), key=self.latitudes.__getitem__)
        )

    def get_city(self, row_index: int) -> City:
        name, region, country, time_zone = self.labels[row_index].split("\t")
        return City(
            id=self.city_ids[row_index],
            name=name,
            region=region,
            country=country,
            lat=self.latitudes[row_index],
            lng=self.longitudes[row_index],
            time_zone=time_zone,
        )

    def find_rows(self, normalized_name: str, *, match_prefix: bool = False) -> Sequence[int]:
        last_name = normalized_name + chr(sys.maxunicode) if match_prefix else normalized_name
        start = bisect_left(self.sorted_names, normalized_name)
        return self.name_row_indexes[start : bisect_right(self.sorted_names, last_name, start)]

    def find_nearest_row(self, lat: float, lng: float) -> int:
        """Searches north, then south, until the latitude alone rules out the remaining rows."""
        rows = self.rows_by_latitude
        start = bisect_left(rows, lat, key=self.latitudes.__getitem__)
        nearest_index, nearest_km = 0, float("inf")
        for row_indexes in (rows[start:], reversed(rows[:start])):
            for row_index in row_indexes:
                city_lat = self.latitudes[row_index]
                if abs(city_lat - lat) * MIN_KM_PER_LATITUDE_DEGREE >= nearest_km:
                    break
                distance_km = calculate_distance_km(lat, lng, city_lat, self.longitudes[row_index])
                if distance_km < nearest_km:
                    nearest_index, nearest_km = row_index, distance_km
        return nearest_index
