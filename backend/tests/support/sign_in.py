"""Simulates the app and the browser in a sign-in against the stand-in provider."""

import re
import secrets
from dataclasses import replace
from hashlib import sha256

import httpx
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from app.core.enums import Provider
from app.features.auth.oidc import ProviderAccount
from dev.oidc import tokens

NONCE = "the-random-value-that-the-app-keeps"
NONCE_DIGEST = sha256(NONCE.encode()).hexdigest()
RETURN_URI = "heft://auth"


def replace_services(client, **changes):
    """Change fields of the services behind `client`, and return the result."""
    client.app.state.services = replace(client.app.state.services, **changes)
    return client.app.state.services


class SignInDriver:
    """Routes the server's outgoing requests to the stand-in provider inside `client`'s app."""

    def __init__(self, client):
        self.client = client
        self.is_provider_down = False
        self.requested_paths = []
        transport = httpx.MockTransport(self._forward_request)
        self.services = replace_services(client, http_client=httpx.Client(transport=transport))

    def _forward_request(self, request):
        self.requested_paths.append(request.url.path)
        if self.is_provider_down:
            raise httpx.ConnectError("The provider is down.")
        response = self.client.request(
            request.method, request.url.path, content=request.content, headers=dict(request.headers)
        )
        return httpx.Response(response.status_code, content=response.content)

    def request_code(self, provider, role="new"):
        """Choose `role` on the provider's page, and return the body for POST /auth/{provider}."""
        options = self.client.get("/auth/providers").json()["items"]
        option = next(item for item in options if item["provider"] == provider)
        code_verifier = secrets.token_urlsafe(48)
        query = {
            "response_type": "code",
            "client_id": option["clientId"],
            "redirect_uri": option["redirectUri"],
            "state": f"random.{RETURN_URI}",
            "nonce": NONCE_DIGEST,
            **option["extraParameters"],
        }
        if option["usesPkce"]:
            query["code_challenge"] = create_s256_code_challenge(code_verifier)
        authorization = self.client.post(
            option["authorizeUrl"], params=query, data={"choice": role}, follow_redirects=False
        )
        if authorization.is_redirect:
            relay = self.client.get(authorization.headers["location"], follow_redirects=False)
        else:
            form = dict(re.findall(r'name="(\w+)" value="([^"]*)"', authorization.text))
            relay = self.client.post(option["redirectUri"], data=form, follow_redirects=False)
        code = httpx.URL(relay.headers["location"]).params["code"]
        return {"code": code, "codeVerifier": code_verifier, "nonce": NONCE}

    def sign_in(self, provider, role="new"):
        """Return the request headers of the new session."""
        response = self.client.post(f"/auth/{provider}", json=self.request_code(provider, role))
        assert response.status_code == 200, response.text
        return {"Authorization": f"Bearer {response.json()['token']}"}

    def build_claims(self, provider, **overrides):
        """Return valid ID token claims with `overrides` applied; None removes a claim."""
        account = ProviderAccount(Provider(provider), "subject-1", "trader@example.com")
        identity_provider = self.services.identity_providers[account.provider]
        now = self.services.clock.now()
        claims = tokens.build_claims(identity_provider, account, NONCE_DIGEST, now) | overrides
        return {name: value for name, value in claims.items() if value is not None}

    def build_credential(self, provider, **overrides):
        id_token = tokens.sign_id_token(self.build_claims(provider, **overrides))
        return {"idToken": id_token, "nonce": NONCE}
