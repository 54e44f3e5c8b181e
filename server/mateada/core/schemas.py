"""The base class and field types of request and response bodies."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

WITHOUT_NUL_PATTERN = r"^[^\x00]*$"

# Length limits apply after trimming and count Unicode code points.
UserText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=WITHOUT_NUL_PATTERN)]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )
