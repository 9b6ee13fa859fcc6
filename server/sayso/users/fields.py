"""Request fields that identify a user. Their validators raise messages that the user reads."""

import unicodedata
from typing import Annotated

import regex
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

MAX_RAW_FIELD_LENGTH = 320
MIN_DISPLAY_NAME_LENGTH = 3
MAX_DISPLAY_NAME_LENGTH = 20

# Text copied from mail, contacts or a web page carries these unseen.
INVISIBLE_CHARACTER = regex.compile(r"\p{Default_Ignorable_Code_Point}")
# Emoji, Persian and the Indic scripts need these invisible characters to take the right shape.
SHAPING_SEQUENCE = (
    r"(?<=\p{Extended_Pictographic})(?:\uFE0F\u200D?|\u200D)"
    r"|(?<=[\p{Arabic}\p{Emoji_Modifier}\p{Canonical_Combining_Class=Virama}])\p{Join_Control}"
)
SHAPING_OR_INVISIBLE = regex.compile(f"({SHAPING_SEQUENCE})|{INVISIBLE_CHARACTER.pattern}")
# Control characters, the blank Braille pattern, and stacks of accents that cover other rows.
UNPRINTABLE_TEXT = regex.compile(r"[\p{C}\u2800]|\p{M}{5}")
LETTER_OR_DIGIT = regex.compile(r"[\p{L}\p{N}]")


def normalize_typed_text(text: str) -> str:
    """Unify equivalent characters and collapse whitespace."""
    return " ".join(unicodedata.normalize("NFKC", text).split())


def extract_visible_text(text: str) -> str:
    return normalize_typed_text(INVISIBLE_CHARACTER.sub("", text))


def normalize_email(email: str) -> str:
    try:
        address = validate_email(
            extract_visible_text(email), check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError as error:
        raise ValueError(f"Enter a valid email address. {error}") from None
    return str(address.ascii_email).lower()


def normalize_display_name(typed_name: str) -> str:
    visible_name = extract_visible_text(typed_name)
    if UNPRINTABLE_TEXT.search(visible_name):
        raise ValueError("That name has a character that can’t be shown.")
    if not MIN_DISPLAY_NAME_LENGTH <= len(visible_name) <= MAX_DISPLAY_NAME_LENGTH:
        raise ValueError(
            f"Use {MIN_DISPLAY_NAME_LENGTH} to {MAX_DISPLAY_NAME_LENGTH} characters for your name."
        )
    if not LETTER_OR_DIGIT.search(visible_name):
        raise ValueError("Include a letter or a digit in your name.")
    return normalize_typed_text(SHAPING_OR_INVISIBLE.sub(r"\1", typed_name))


def compute_display_name_key(display_name: str) -> str:
    return extract_visible_text(display_name.casefold())


Email = Annotated[str, Field(max_length=MAX_RAW_FIELD_LENGTH), AfterValidator(normalize_email)]
DisplayName = Annotated[
    str, Field(max_length=MAX_RAW_FIELD_LENGTH), AfterValidator(normalize_display_name)
]
# An APNs token becomes part of a URL path.
PushToken = Annotated[str, Field(max_length=1024, pattern=r"^[A-Za-z0-9_:-]+$")]
