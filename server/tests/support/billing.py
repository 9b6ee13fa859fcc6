from sayso.billing.refresh import enqueue_due_refreshes
from tests.fake_stores.device import create_receipt


def submit_receipt(client, store, receipt):
    return client.post("/billing/purchases", json={"store": store, "receipt": receipt})


def submit_purchase(client, fake_stores, subscription):
    return submit_receipt(client, subscription.store, create_receipt(fake_stores, subscription))


def get_current_plan(client):
    return client.get("/plans").json()["currentPlan"]


def get_entitlement(client):
    return client.get("/plans").json()["entitlement"]


def poll_stores_after(runtime, **duration):
    runtime.clock.advance_time(**duration)
    enqueue_due_refreshes(runtime)
    runtime.task_queue.run_tasks(runtime)
