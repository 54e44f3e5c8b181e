from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field, SkipValidation
from typing_extensions import TypedDict

from mateada.catalog.schemas import VariantSummary
from mateada.core.idempotency import IdempotentRequest
from mateada.core.pagination import Page
from mateada.core.schemas import Schema, UserText
from mateada.geocoding.geocoder import City
from mateada.stores.models import StoreType
from mateada.stores.websites import normalize_website

TIME_PATTERN = "([01][0-9]|2[0-3]):[0-5][0-9]"
COORDINATE_DECIMALS = 12


def round_coordinate(degrees: float) -> float:
    """PostgreSQL raises an underflow error when a distance squares a value such as 1e-200."""
    return round(degrees, COORDINATE_DECIMALS)


Latitude = Annotated[float, Field(ge=-90, le=90), AfterValidator(round_coordinate)]
Longitude = Annotated[float, Field(ge=-180, le=180), AfterValidator(round_coordinate)]
Website = Annotated[UserText, Field(max_length=300), AfterValidator(normalize_website)]


class OpeningInterval(TypedDict):
    """`close` is exclusive, and on the next day when it is not after `open`."""

    open: Annotated[str, Field(pattern=f"^{TIME_PATTERN}$")]
    close: Annotated[str, Field(pattern=f"^({TIME_PATTERN}|24:00)$")]


DayHours = Annotated[list[OpeningInterval], Field(max_length=4, default_factory=list)]


class WeeklyHours(Schema):
    model_config = ConfigDict(extra="forbid")

    mon: DayHours
    tue: DayHours
    wed: DayHours
    thu: DayHours
    fri: DayHours
    sat: DayHours
    sun: DayHours


class StoreIdentity(Schema):
    """An online store needs `website`, and any other `address`.

    Without `lat` and `lng`, the position is approximate: the center of the city in `address`.
    """

    name: Annotated[UserText, Field(min_length=2, max_length=80)]
    type: StoreType
    address: Annotated[UserText, Field(max_length=200)] | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    is_approximate: bool = False
    website: Website | None = None


class StoreUpdateRequest(StoreIdentity):
    hours: WeeklyHours | None = None


class StoreRequest(StoreUpdateRequest, IdempotentRequest):
    variant_ids: Annotated[list[UUID], Field(max_length=200, default_factory=list)]


class HoursRequest(Schema):
    hours: WeeklyHours


class StockRequest(Schema):
    variant_id: UUID


class StoreFilters(Schema):
    lat: Latitude | None = None
    lng: Longitude | None = None
    type: StoreType | None = None
    brand_id: UUID | None = None
    variant_id: UUID | None = None
    query: Annotated[UserText, Field(max_length=200)] = ""


class StoreSearch(StoreFilters):
    radius: Annotated[float, Field(gt=0, le=500, description="In kilometers.")] = 25
    limit: Annotated[int, Field(ge=1, le=300)] = 100


class StoreSummary(Schema):
    id: UUID
    name: str
    type: StoreType
    status: Literal["pending", "active", "closed", "hidden"]
    lat: float | None
    lng: float | None
    is_approximate: bool
    address: str | None
    city_name: str | None
    time_zone: str | None
    website: str | None
    # A stored `WeeklyHours`. Validating it again for each result would dominate a search.
    hours: SkipValidation[dict[str, list[OpeningInterval]] | None]
    last_confirmed_at: datetime


class StoreMatch(StoreSummary):
    """`stockConfirmedAt` is set in a search by `variantId`."""

    distance_km: float | None = None
    stock_confirmed_at: datetime | None = None


class StoreMatches(Page[StoreMatch]):
    """Always one page. `isTruncated` says that `limit` left out further matches."""

    is_truncated: bool


class StockResponse(Schema):
    variant: VariantSummary
    confirmed_at: datetime


class StoreResponse(StoreSummary):
    brands: list[StockResponse]
    missing_confirmation_count: int
    viewer_confirmed_at: datetime | None
    can_edit: bool


class SuggestedCity(City):
    store_count: int
