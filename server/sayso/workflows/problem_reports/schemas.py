import uuid
from typing import Annotated

from fastapi import UploadFile
from pydantic import AfterValidator, Field

from sayso.core.schemas import RequestSchema, ResponseSchema

MAX_MESSAGE_LENGTH = 2000


def normalize_message(typed_message: str) -> str:
    # Multipart encoding turns each line break into two characters.
    message = typed_message.replace("\r\n", "\n").strip()
    if not message:
        raise ValueError("Tell us what went wrong.")
    if len(message) > MAX_MESSAGE_LENGTH:
        raise ValueError(f"Keep your message to {MAX_MESSAGE_LENGTH:,} characters.")
    if "\0" in message:
        raise ValueError("Your message has a character that can’t be sent.")
    return message


class ProblemReportForm(RequestSchema):
    message: Annotated[
        str, Field(max_length=2 * MAX_MESSAGE_LENGTH), AfterValidator(normalize_message)
    ]
    screenshot: UploadFile | None = Field(None, description="PNG or JPEG, up to 5 MB.")


class ProblemReportReceipt(ResponseSchema):
    id: uuid.UUID
