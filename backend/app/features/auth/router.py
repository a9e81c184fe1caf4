from http import HTTPStatus
from typing import Annotated
from urllib.parse import urljoin

from fastapi import APIRouter, Depends, Form, Query, Request
from fastapi.responses import RedirectResponse

from app.core.enums import Provider
from app.core.errors import NotFoundError
from app.core.external_calls import run_external_call
from app.domain.accounts.changes import add_account_event
from app.domain.accounts.dependencies import DetachedViewerDep, ViewerDep
from app.domain.accounts.service import present_user
from app.domain.accounts.sessions import issue_session_token
from app.domain.outbox.service import commit_and_publish
from app.features.auth import identities
from app.features.auth.oidc import ProviderAccount, verify_credential
from app.features.auth.relay import build_return_url
from app.features.auth.schemas import (
    CallbackParameters,
    LinkedIdentities,
    ProviderCredential,
    ProviderOption,
    ProviderOptions,
    SignInResult,
)
from app.services.address_limits import limit_public_requests, limit_sign_in_requests
from app.services.container import Services
from app.services.dependencies import NowDep, ServicesDep, SessionDep

router = APIRouter(tags=["auth"])


async def get_base_url(request: Request, services: ServicesDep) -> str:
    return f"{str(services.settings.public_url or request.base_url).rstrip('/')}/"


BaseUrlDep = Annotated[str, Depends(get_base_url)]


def build_redirect_uri(base_url: str, provider: Provider) -> str:
    return f"{base_url}auth/{provider}/callback"


async def verify_provider_account(
    provider: Provider, credential: ProviderCredential, base_url: BaseUrlDep, services: ServicesDep
) -> ProviderAccount:
    identity_provider = services.identity_providers.get(provider)
    if identity_provider is None:
        raise NotFoundError("provider_not_configured", f"The server has no {provider} credentials.")
    redirect_uri = build_redirect_uri(base_url, provider)
    return await run_external_call(
        lambda: verify_credential(services, identity_provider, credential, redirect_uri)
    )


ProviderAccountDep = Annotated[ProviderAccount, Depends(verify_provider_account)]


def relay_to_app(services: Services, parameters: CallbackParameters) -> RedirectResponse:
    return RedirectResponse(
        build_return_url(services.settings, parameters),
        HTTPStatus.SEE_OTHER,
        {"Cache-Control": "no-store", "Referrer-Policy": "no-referrer"},
    )


@router.get("/auth/providers", dependencies=[Depends(limit_public_requests)])
async def list_providers(base_url: BaseUrlDep, services: ServicesDep) -> ProviderOptions:
    """Lists the providers that this server has credentials for."""
    return ProviderOptions(
        items=[
            ProviderOption(
                provider=provider.name,
                authorize_url=urljoin(base_url, provider.authorize_url),
                client_id=provider.client_id,
                redirect_uri=build_redirect_uri(base_url, provider.name),
                scopes=provider.scopes,
                uses_pkce=provider.uses_pkce,
                extra_parameters=provider.authorize_parameters,
            )
            for provider in services.identity_providers.values()
        ]
    )


@router.get(
    "/auth/{provider}/callback",
    status_code=HTTPStatus.SEE_OTHER,
    response_class=RedirectResponse,
    dependencies=[Depends(limit_public_requests)],
)
async def relay_query_callback(
    provider: Provider, parameters: Annotated[CallbackParameters, Query()], services: ServicesDep
) -> RedirectResponse:
    """Redirects the provider's response to the allow-listed return URI in `state`."""
    return relay_to_app(services, parameters)


@router.post(
    "/auth/{provider}/callback",
    status_code=HTTPStatus.SEE_OTHER,
    response_class=RedirectResponse,
    dependencies=[Depends(limit_public_requests)],
)
async def relay_form_callback(
    provider: Provider, parameters: Annotated[CallbackParameters, Form()], services: ServicesDep
) -> RedirectResponse:
    """The same relay for `response_mode=form_post`."""
    return relay_to_app(services, parameters)


# `account` precedes `session`, so that a slow provider occupies no database connection.
@router.post("/auth/{provider}", dependencies=[Depends(limit_sign_in_requests)])
def sign_in(
    account: ProviderAccountDep, services: ServicesDep, session: SessionDep, now: NowDep
) -> SignInResult:
    """Creates the user on first sign-in. Returns 400 `invalid_credential` for a bad credential."""
    user = identities.find_or_create_user(session, account, now)
    token = issue_session_token(session, services.settings, user.id, now)
    session.commit()
    return SignInResult(token=token, user=present_user(user, now))


@router.get("/me/identities")
def list_linked_identities(viewer: ViewerDep, session: SessionDep) -> LinkedIdentities:
    return identities.present_identities(session, viewer.user_id)


@router.post("/me/identities/{provider}", dependencies=[Depends(limit_sign_in_requests)])
def link_identity(
    viewer: DetachedViewerDep,
    account: ProviderAccountDep,
    services: ServicesDep,
    session: SessionDep,
    now: NowDep,
) -> LinkedIdentities:
    """Returns 409 `identity_in_use` when the provider's account signs in to another user."""
    identities.link_account(session, viewer.user_id, account, now)
    add_account_event(session, viewer.user_id)
    commit_and_publish(services, session)
    return identities.present_identities(session, viewer.user_id)
