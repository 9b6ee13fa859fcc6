from pydantic_settings import BaseSettings


class NotificationSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    mail_sender_address: str
    operator_email: str
