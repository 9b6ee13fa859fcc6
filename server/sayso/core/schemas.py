"""Base types of every request and response body."""

from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel, ConfigDict, PlainSerializer, WithJsonSchema
from pydantic.alias_generators import to_camel

from sayso.core.money import round_to_cents


def serialize_money(amount: Decimal) -> str:
    """Write `amount` with two decimals, or more where it has a fraction of a cent."""
    rounded_amount = round_to_cents(amount)
    return format(rounded_amount if rounded_amount == amount else amount.normalize(), "f")


Money = Annotated[
    Decimal,
    PlainSerializer(serialize_money, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "format": "decimal", "examples": ["187.42"]}),
]


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(BaseModel):
    # A misspelt field is an error: ignoring `quantity` for `qty` would buy the full size.
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")
