"""Base model and field types that every domain's schemas share."""

import unicodedata
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )


def clean_text(value: object) -> object:
    """Trim a string and reject control characters, which PostgreSQL or mail cannot carry."""
    if not isinstance(value, str):
        return value
    for character in set(value) - set("\t\r\n"):
        if unicodedata.category(character) in ("Cc", "Cs"):
            raise ValueError(f"Character U+{ord(character):04X} is not allowed")
    return value.strip()


def clean_line(value: object) -> object:
    """Apply `clean_text` after collapsing whitespace, line breaks included."""
    return clean_text(" ".join(value.split())) if isinstance(value, str) else value


DisplayName = Annotated[
    str, StringConstraints(min_length=2, max_length=30), BeforeValidator(clean_line)
]
Name = Annotated[str, StringConstraints(min_length=1, max_length=60), BeforeValidator(clean_line)]
Message = Annotated[
    str, StringConstraints(min_length=1, max_length=2000), BeforeValidator(clean_text)
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Thumbnail = Annotated[str, Field(description="Simplified route as an encoded polyline.")]


class Position(Schema):
    lat: Latitude
    lng: Longitude
