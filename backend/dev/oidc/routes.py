"""A stand-in for Apple, Google and Telegram, with each one's response mode and client login."""

import secrets
from http import HTTPStatus
from pathlib import Path
from typing import Annotated, Literal
from urllib.parse import urlencode

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import APIRouter, Depends, Form, Query, Request, Response
from fastapi.responses import JSONResponse, RedirectResponse
from fastapi.security import HTTPBasic, HTTPBasicCredentials
from fastapi.templating import Jinja2Templates
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import KeySet
from pydantic import BaseModel

from app.core.enums import Provider
from app.core.errors import AppError, UnauthorizedError
from app.services.dependencies import NowDep, ServicesDep
from app.services.identity_providers import IdentityProvider
from dev.oidc import tokens
from dev.oidc.clients import APPLE_CLIENT_KEY, CLIENT_SECRET
from dev.oidc.roles import ROLES, prepare_account
from dev.services import DevSettingsDep

router = APIRouter(prefix="/dev/oidc/{provider}", tags=["dev"])
templates = Jinja2Templates(Path(__file__).parent / "templates")


class AuthorizationRequest(BaseModel):
    response_type: Literal["code"]
    response_mode: Literal["query", "form_post"] = "query"
    client_id: str
    redirect_uri: str
    state: str
    nonce: str
    code_challenge: str | None = None


async def get_provider(provider: Provider, services: ServicesDep) -> IdentityProvider:
    return services.identity_providers[provider]


ProviderDep = Annotated[IdentityProvider, Depends(get_provider)]


async def check_authorization_request(
    request: Request, provider: ProviderDep, authorization: Annotated[AuthorizationRequest, Query()]
) -> AuthorizationRequest:
    if authorization.client_id != provider.client_id:
        raise AppError("invalid_client", f"client_id must be {provider.client_id}.")
    registered_uri = f"{request.base_url}auth/{provider.name}/callback"
    if authorization.redirect_uri != registered_uri:
        raise AppError("invalid_redirect_uri", f"redirect_uri must be {registered_uri}.")
    return authorization


AuthorizationDep = Annotated[AuthorizationRequest, Depends(check_authorization_request)]


def is_apple_secret_valid(client_secret: str, client_id: str) -> bool:
    try:
        return bool(
            jwt.decode(client_secret, APPLE_CLIENT_KEY, ["ES256"]).claims["sub"] == client_id
        )
    except JoseError:
        return False


async def authenticate_client(
    provider: ProviderDep,
    basic: Annotated[HTTPBasicCredentials | None, Depends(HTTPBasic(auto_error=False))],
    client_id: Annotated[str, Form()],
    client_secret: Annotated[str, Form()] = "",
) -> None:
    match provider.name:
        case Provider.APPLE:
            is_secret_valid = is_apple_secret_valid(client_secret, client_id)
        case Provider.GOOGLE:
            is_secret_valid = client_secret == CLIENT_SECRET
        case Provider.TELEGRAM:
            is_secret_valid = basic is not None and basic.password == CLIENT_SECRET
    if client_id != provider.client_id or not is_secret_valid:
        raise UnauthorizedError("invalid_client", "client_id or the client secret is wrong.")


@router.get("/authorize", dependencies=[Depends(check_authorization_request)])
def show_test_accounts(request: Request, provider: Provider) -> Response:
    context = {"provider": provider.title(), "roles": ROLES}
    return templates.TemplateResponse(request, "accounts.html", context)


@router.post("/authorize")
def complete_authorization(
    request: Request,
    provider: Provider,
    authorization: AuthorizationDep,
    choice: Annotated[Literal["pro", "free", "new", "cancel", "fail"], Form()],
    services: ServicesDep,
    settings: DevSettingsDep,
) -> Response:
    fields = {"state": authorization.state}
    if choice == "cancel":
        is_apple = provider == Provider.APPLE
        fields["error"] = "user_cancelled_authorize" if is_apple else "access_denied"
    elif choice == "fail":
        fields["error"] = "server_error"
    else:
        grant = tokens.Grant(
            account=prepare_account(services, provider, choice),
            redirect_uri=authorization.redirect_uri,
            nonce=authorization.nonce,
            code_challenge=authorization.code_challenge,
            expires_at=services.clock.now() + tokens.CODE_LIFETIME,
        )
        fields["code"] = tokens.ProviderState(settings).issue_code(grant)
    if authorization.response_mode == "form_post":
        context = {"action": authorization.redirect_uri, "fields": fields}
        return templates.TemplateResponse(request, "form_post.html", context)
    url = f"{authorization.redirect_uri}?{urlencode(fields)}"
    return RedirectResponse(url, HTTPStatus.SEE_OTHER)


@router.post("/token", dependencies=[Depends(authenticate_client)])
def exchange_code(
    provider: ProviderDep,
    settings: DevSettingsDep,
    now: NowDep,
    grant_type: Annotated[Literal["authorization_code"], Form()],
    code: Annotated[str, Form()],
    redirect_uri: Annotated[str, Form()],
    code_verifier: Annotated[str | None, Form()] = None,
) -> JSONResponse:
    grant = tokens.ProviderState(settings).redeem_code(code)
    code_challenge = create_s256_code_challenge(code_verifier) if code_verifier else None
    if (
        grant is None
        or grant.expires_at <= now
        or grant.account.provider != provider.name
        or grant.redirect_uri != redirect_uri
        or grant.code_challenge != code_challenge
    ):
        return JSONResponse({"error": "invalid_grant"}, HTTPStatus.BAD_REQUEST)
    nonce = grant.nonce if provider.always_returns_nonce else None
    return JSONResponse(
        {
            "token_type": "Bearer",
            "access_token": secrets.token_urlsafe(),
            "refresh_token": secrets.token_urlsafe(),
            "id_token": tokens.sign_id_token(
                tokens.build_claims(provider, grant.account, nonce, now)
            ),
        }
    )


@router.post("/revoke", dependencies=[Depends(authenticate_client)])
def revoke_token(token: Annotated[str, Form()], settings: DevSettingsDep) -> None:
    tokens.ProviderState(settings).revoke_token(token)


@router.get("/keys")
def list_signing_keys() -> JSONResponse:
    return JSONResponse(KeySet([tokens.get_signing_key()]).as_dict())
