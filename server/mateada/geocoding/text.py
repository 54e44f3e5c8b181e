"""Normalizes city names and splits addresses."""

import re
import unicodedata

COMBINING_MARKS = re.compile("[\u0300-\u036f]")
# Letters that Unicode does not decompose into a base letter and a mark.
BASE_LETTERS = str.maketrans("łøđħ\u0131", "lodhi")
WORD = re.compile(r"\w+")
# The day in a town's name, such as "9 de Julio", is neither a house number nor a postal code.
NOT_A_DATE = r"(?!\d{1,2} +de\b)"
# "Local 3" or "Suite 200", whose number would be taken for the house number.
UNIT_AND_NUMBER = re.compile(r"\b(local|loja|piso|puesto|sala|shop|suite|unit) *\d+\w*")
# "123 Washington St," or "Av. Corrientes 1234". A longer number is a postal code.
STREET_AND_NUMBER = re.compile(
    rf"^{NOT_A_DATE}\d{{1,4}}\b[^,]*,|[^,\d]*(, *)?\b{NOT_A_DATE}\d{{1,4}}[a-z]?\b"
)
# Punctuation, or a word with a digit, such as a postal code.
SEGMENT_SEPARATOR = re.compile(rf"[,;()\n]| - |\b{NOT_A_DATE}\w*\d\w*")


def normalize_name(text: str) -> str:
    text = text.casefold()
    if not text.isascii():
        text = COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text)).translate(BASE_LETTERS)
    return " ".join(WORD.findall(text))


def split_address(address: str) -> list[list[str]]:
    """The words of each segment, without the street, because many are named after cities."""
    address = UNIT_AND_NUMBER.sub("", address.lower()).strip(", ")
    segments = SEGMENT_SEPARATOR.split(STREET_AND_NUMBER.sub(",", address, count=1))
    return [words for segment in segments if (words := normalize_name(segment).split())]
