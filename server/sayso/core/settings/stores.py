from pydantic_settings import BaseSettings


class StoreSettings(BaseSettings):
    # The iOS bundle identifier and the Android package name.
    app_identifier: str = "app.sayso.mobile"
