from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Base of every request, response and event: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        # A response always carries its defaulted fields, so the generated types mark them present.
        json_schema_serialization_defaults_required=True,
    )


# PostgreSQL text cannot hold NUL, so request text that reaches a query uses this type.
StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
