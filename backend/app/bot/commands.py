"""The operator's command that connects the bot to this server."""

from typing import Annotated

import typer

from app.bot.client import call_telegram
from app.bot.replies import COMMAND_DESCRIPTIONS
from app.bot.router import WEBHOOK_PATH
from app.operations import start_production_services

commands = typer.Typer()


@commands.command("set-webhook")
def set_webhook(
    server_url: Annotated[str, typer.Argument(help="The API's public HTTPS address.")],
) -> None:
    """Point the Telegram bot at this server, and publish its command menu."""
    services = start_production_services()
    settings = services.settings.telegram_bot
    if settings is None:
        raise SystemExit("Set TELEGRAM_BOT__TOKEN, __USERNAME and __WEBHOOK_SECRET first.")
    webhook_url = server_url.rstrip("/") + WEBHOOK_PATH
    menu = [{"command": name, "description": text} for name, text in COMMAND_DESCRIPTIONS.items()]
    calls: dict[str, dict[str, object]] = {
        "setWebhook": {
            "url": webhook_url,
            "secret_token": settings.webhook_secret.get_secret_value(),
            "allowed_updates": ["message", "my_chat_member"],
        },
        "setMyCommands": {"commands": menu},
    }
    for method, parameters in calls.items():
        response = call_telegram(services.http_client, settings, method, parameters)
        if not response.ok:
            raise SystemExit(f"{method} failed with {response.error_code}: {response.description}")
    typer.echo(f"Telegram now sends updates to {webhook_url}")
