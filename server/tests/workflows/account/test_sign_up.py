import pytest
from sqlalchemy import select

from sayso.users.models import User


def sign_up(client, **overrides):
    body = {
        "email": "grace@example.com",
        "password": "a long password",
        "displayName": "Grace",
        "disclosureAccepted": True,
    }
    return client.post("/auth/signup", json=body | overrides)


def test_token_from_sign_up_authenticates_the_new_user(anonymous_client):
    token = sign_up(anonymous_client).json()["token"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == "grace@example.com"


def test_new_user_starts_unverified_in_paper_mode_without_a_plan(anonymous_client):
    user = sign_up(anonymous_client).json()["user"]

    assert (user["emailVerified"], user["activeMode"], user["plan"]) == (False, "paper", "none")


def test_sign_up_records_when_the_disclosure_was_accepted(anonymous_client):
    user = sign_up(anonymous_client).json()["user"]

    assert user["disclosureAcceptedAt"] == "2027-01-12T15:30:00Z"


def test_sign_up_requires_the_disclosure(anonymous_client):
    response = sign_up(anonymous_client, disclosureAccepted=False)

    assert response.json()["message"] == "Accept the risk disclosure to create an account."


def test_password_is_stored_as_a_bcrypt_hash(anonymous_client, session):
    sign_up(anonymous_client)

    assert session.scalar(select(User.password_hash)).startswith("$2b$12$")


def test_email_that_differs_only_in_case_is_taken(anonymous_client, user):
    response = sign_up(anonymous_client, email="ADA@Example.com")

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


def test_display_name_that_differs_only_in_case_is_taken(anonymous_client, user):
    response = sign_up(anonymous_client, displayName="aDA")

    assert response.json()["fields"] == {"displayName": "That name is taken. Try another."}


@pytest.mark.parametrize(
    ("password", "expected_message"),
    [
        ("seven77", "at least 8 characters"),
        ("x" * 73, "too long"),
        ("é" * 37, "too long"),
        ("password\0suffix", "can’t be used"),
    ],
)
def test_unusable_password_is_refused_with_its_cause(anonymous_client, password, expected_message):
    response = sign_up(anonymous_client, password=password)

    assert expected_message in response.json()["fields"]["password"]


def test_password_of_72_bytes_is_accepted(anonymous_client):
    assert sign_up(anonymous_client, password="x" * 72).status_code == 201


def test_password_matches_in_either_unicode_form(anonymous_client):
    sign_up(anonymous_client, password="caf\u00e9 au lait")

    response = anonymous_client.post(
        "/auth/signin", json={"email": "grace@example.com", "password": "cafe\u0301 au lait"}
    )

    assert response.status_code == 200


def test_sign_up_is_limited_by_address(anonymous_client, runtime):
    for _ in range(60):
        runtime.rate_limiter.enforce_limit("60/hour", "sign_up", "testclient")

    assert sign_up(anonymous_client).status_code == 429
