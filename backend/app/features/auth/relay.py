"""Passes a provider's response to the app, which cannot be the provider's redirect target."""

from urllib.parse import urlencode

from app.core.errors import AppError
from app.core.settings import Settings
from app.features.auth.schemas import CallbackParameters


def is_return_uri_allowed(settings: Settings, return_uri: str) -> bool:
    pattern = settings.sign_in_return_uri_pattern
    return return_uri in settings.sign_in_return_uris or bool(
        pattern and pattern.fullmatch(return_uri)
    )


def build_return_url(settings: Settings, parameters: CallbackParameters) -> str:
    _, _, return_uri = parameters.state.partition(".")
    if not is_return_uri_allowed(settings, return_uri):
        raise AppError(
            "return_uri_not_allowed", "The return URI in state is not in SIGN_IN_RETURN_URIS."
        )
    return f"{return_uri}?{urlencode(parameters.model_dump(exclude_none=True))}"
