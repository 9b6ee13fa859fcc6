from sayso.billing.errors import StoreNotConfiguredError
from sayso.billing.models import Store
from sayso.billing.stores.app_store import AppStoreClient
from sayso.billing.stores.client import StoreClient
from sayso.billing.stores.play_store import PlayStoreClient
from sayso.core.runtime import Runtime
from sayso.core.settings import Settings


def list_unconfigured_stores(settings: Settings) -> list[Store]:
    credentials_by_store = {
        Store.APP_STORE: settings.app_store_credentials,
        Store.PLAY_STORE: settings.play_store_service_account,
    }
    return [store for store, credentials in credentials_by_store.items() if credentials is None]


def create_store_client(runtime: Runtime, store: Store) -> StoreClient:
    if store == Store.APP_STORE:
        return create_app_store_client(runtime)
    return create_play_store_client(runtime)


def create_app_store_client(runtime: Runtime) -> AppStoreClient:
    if runtime.settings.app_store_credentials is None:
        raise StoreNotConfiguredError
    return AppStoreClient(runtime, runtime.settings.app_store_credentials)


def create_play_store_client(runtime: Runtime) -> PlayStoreClient:
    if runtime.settings.play_store_service_account is None:
        raise StoreNotConfiguredError
    return PlayStoreClient(runtime, runtime.settings.play_store_service_account)
