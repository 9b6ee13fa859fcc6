import uuid
from pathlib import Path

import aiofiles
import aiofiles.os
from fastapi import UploadFile

from sayso.core.errors import InvalidInputError, PayloadTooLargeError

MAX_SCREENSHOT_BYTES = 5 * 1024 * 1024
SUFFIX_BY_FILE_SIGNATURE = {b"\x89PNG\r\n\x1a\n": ".png", b"\xff\xd8\xff": ".jpg"}


async def store_screenshot(upload: UploadFile, directory: Path) -> Path:
    """Write `upload` into `directory`. The client's file name and content type are ignored."""
    content = await upload.read(MAX_SCREENSHOT_BYTES + 1)
    if len(content) > MAX_SCREENSHOT_BYTES:
        raise PayloadTooLargeError("The screenshot is larger than 5 MB.", field="screenshot")
    path = directory / f"{uuid.uuid4()}{detect_image_suffix(content)}"
    await aiofiles.os.makedirs(directory, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
    return path


def detect_image_suffix(content: bytes) -> str:
    for signature, suffix in SUFFIX_BY_FILE_SIGNATURE.items():
        if content.startswith(signature):
            return suffix
    raise InvalidInputError("The screenshot must be a PNG or JPEG image.", field="screenshot")
