from pathlib import Path
from typing import Literal

from pydantic import DirectoryPath, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    photo_directory: Path
    web_directory: DirectoryPath | None = None
    app_download_url: HttpUrl | None = None

    @property
    def public_origin(self) -> str:
        return str(self.public_url).removesuffix(self.public_url.path or "")


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    # None selects the usual port of smtp_security: 587, 465 or 25.
    smtp_port: int | None = Field(default=None, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = Field(pattern=r"^.+@.+$")


class ProductionSettings(SmtpSettings, Settings):
    """Every setting that `gable serve` reads."""
