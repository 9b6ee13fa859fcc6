import pytest

from sayso.users.fields import compute_display_name_key, normalize_display_name, normalize_email


@pytest.mark.parametrize(
    "typed_email",
    [
        "ADA@Example.COM",
        " ada@example.com\n",
        "\u00a0ada@example.com",
        "\u202aada@example.com\u202c",
        "\ufeffada@example.com",
        "\uff41\uff44\uff41\uff20example\uff0ecom",
    ],
)
def test_email_is_normalized(typed_email):
    assert normalize_email(typed_email) == "ada@example.com"


@pytest.mark.parametrize(
    "typed_email", ["", "ada", "ada@example", "a da@example.com", "ada@example.com\nBcc: b@c.com"]
)
def test_malformed_email_is_refused(typed_email):
    with pytest.raises(ValueError, match="Enter a valid email address"):
        normalize_email(typed_email)


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("  north \u00a0 star ", "north star"),
        ("Zoe\u0308", "Zo\u00eb"),
        ("\uff21\uff44\uff41", "Ada"),
        ("A\u200bd\u202ea", "Ada"),
        ("山田太郎", "山田太郎"),
        ("प्रिया", "प्रिया"),
        ("Ada 👩\u200d💻", "Ada 👩\u200d💻"),
        ("Ada ❤\ufe0f", "Ada ❤\ufe0f"),
        ("\u06af\u0644\u200c\u0631\u062e", "\u06af\u0644\u200c\u0631\u062e"),
        ("x" * 20, "x" * 20),
    ],
)
def test_display_name_is_normalized(typed_name, expected_name):
    assert normalize_display_name(typed_name) == expected_name


@pytest.mark.parametrize(
    ("typed_name", "expected_message"),
    [
        ("Al ", "3 to 20 characters"),
        ("x" * 21, "3 to 20 characters"),
        ("\u3164\u3164\u3164", "3 to 20 characters"),
        ("Ada\0", "can’t be shown"),
        ("Ada\u2800", "can’t be shown"),
        ("Ada" + "\u0336" * 8, "can’t be shown"),
        ("...", "a letter or a digit"),
    ],
)
def test_unusable_display_name_is_refused_with_its_cause(typed_name, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        normalize_display_name(typed_name)


def test_shaping_characters_do_not_make_a_name_unique():
    assert compute_display_name_key("Ada ❤\ufe0f") == "ada ❤"
