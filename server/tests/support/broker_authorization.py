"""The OAuth flow, as the app and its browser sheet go through it."""

import httpx


def authorize_brokerage(client, browser, mode="paper", *, account_id="", decision="allow"):
    """Return the URL at which the app resumes. An empty `account_id` opens a new account."""
    response = client.post("/broker/connect", json={"mode": mode, "liveConfirmed": True})
    authorization_url = response.raise_for_status().json()["authorizationUrl"]
    consent = browser.post(authorization_url, data={"decision": decision, "account_id": account_id})
    callback = client.get(consent.headers["location"], follow_redirects=False)
    return httpx.URL(callback.headers["location"])


def complete_authorization(client, return_url):
    return client.post("/broker/connect/complete", json=dict(return_url.params))


def connect_brokerage(client, browser, mode="paper", *, account_id=""):
    return_url = authorize_brokerage(client, browser, mode, account_id=account_id)
    return complete_authorization(client, return_url)
