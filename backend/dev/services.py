"""The production services with the stand-ins passed in."""

from dataclasses import replace
from typing import Annotated

from fastapi import Depends

from app.services.container import Services
from app.services.dependencies import ServicesDep
from app.wiring.production import create_services
from dev.clock import DevClock
from dev.oidc.clients import create_dev_identity_providers
from dev.push import DevPushService
from dev.samples.sources import create_source_getter
from dev.settings import DevSettings
from dev.store import DevStore


def create_dev_clock(settings: DevSettings) -> DevClock:
    settings.state_directory.mkdir(parents=True, exist_ok=True)
    return DevClock(settings.state_directory / "clock")


def create_dev_services(settings: DevSettings) -> Services:
    return replace(
        create_services(settings),
        clock=create_dev_clock(settings),
        get_sources=create_source_getter(settings, create_dev_clock(settings)),
        push=DevPushService(settings),
        identity_providers=create_dev_identity_providers(settings),
        purchase_verifier=DevStore(settings, create_dev_clock(settings)),
    )


async def get_dev_settings(services: ServicesDep) -> DevSettings:
    assert isinstance(services.settings, DevSettings)
    return services.settings


DevSettingsDep = Annotated[DevSettings, Depends(get_dev_settings)]
