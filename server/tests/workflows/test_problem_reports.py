import pytest

from tests.factories.event_log import create_event
from tests.factories.users import create_user

PNG = b"\x89PNG\r\n\x1a\npixels"
JPEG = b"\xff\xd8\xff\xe0pixels"
FIVE_MEGABYTES = 5 * 1024 * 1024


@pytest.fixture
def event(session, user):
    return create_event(session, user)


def report_problem(client, event, message="The price looks wrong.", image=PNG, name="screen.png"):
    files = {"message": (None, message)}
    if image is not None:
        files["screenshot"] = (name, image, "image/png")
    return client.post(f"/events/{event.id}/problem-reports", files=files)


def list_files(settings):
    return [path for path in settings.upload_directory.parent.rglob("*") if path.is_file()]


def test_operator_is_mailed_the_report(client, event, runtime, task_queue, fake_mail):
    report_problem(client, event)
    task_queue.run_tasks(runtime)

    [mail] = fake_mail.mails
    assert (mail.to, mail.attachments) == ("operator@example.com", [PNG])
    assert "Event: Proposed AMD · Gap up" in mail.text
    assert "The price looks wrong." in mail.text


def test_screenshot_is_optional(client, event):
    assert report_problem(client, event, image=None).status_code == 201


def test_stored_name_ignores_the_name_sent_by_the_client(client, event, settings, user):
    report_problem(client, event, image=JPEG, name="../page.html")

    [path] = list_files(settings)
    assert (path.parent, path.suffix) == (settings.upload_directory / str(user.id), ".jpg")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(FIVE_MEGABYTES, 201), (FIVE_MEGABYTES + 1, 413)]
)
def test_screenshot_is_limited_to_5_megabytes(client, event, byte_count, expected_status):
    assert report_problem(client, event, image=PNG.ljust(byte_count)).status_code == expected_status


def test_file_that_is_not_an_image_is_not_stored(client, event, settings):
    response = report_problem(client, event, image=b"<html></html>")

    assert response.json()["message"] == "The screenshot must be a PNG or JPEG image."
    assert list_files(settings) == []


@pytest.mark.parametrize(
    ("message", "expected_error"),
    [
        (" \r\n ", "Tell us what went wrong."),
        ("x" * 2001, "Keep your message to 2,000 characters."),
        ("a\0b", "Your message has a character that can’t be sent."),
    ],
    ids=["blank", "long", "nul"],
)
def test_unusable_message_is_refused_with_its_cause(client, event, message, expected_error):
    assert report_problem(client, event, message).json()["fields"] == {"message": expected_error}


def test_event_of_another_user_is_not_found(client, session):
    assert report_problem(client, create_event(session, create_user(session))).status_code == 404


def test_reports_are_limited_to_ten_an_hour(client, event):
    status_codes = [report_problem(client, event).status_code for _ in range(11)]

    assert status_codes == [201] * 10 + [429]
