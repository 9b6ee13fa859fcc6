import pytest


@pytest.mark.parametrize(
    ("path", "heading"),
    [
        ("/legal/terms", "<h1>Terms of Use</h1>"),
        ("/legal/privacy", "<h1>Privacy Policy</h1>"),
        ("/legal/account-deletion", "<h1>Delete your account</h1>"),
    ],
)
def test_page_is_public(anonymous_client, path, heading):
    assert heading in anonymous_client.get(path).text


def test_page_names_the_operator_as_text(anonymous_client, settings):
    settings.operator_name = "Black & <White>"

    assert "Black &amp; &lt;White&gt;" in anonymous_client.get("/legal/terms").text
