"""The operator's command that connects the bot to this server."""

import typer

from app.delivery.bot.client import call_telegram
from app.delivery.bot.replies import COMMAND_DESCRIPTIONS
from app.delivery.bot.router import WEBHOOK_PATH
from app.wiring.production import start_production_services

commands = typer.Typer()


@commands.command("set-webhook")
def set_webhook() -> None:
    """Point the Telegram bot at PUBLIC_URL, and publish its command menu."""
    services = start_production_services()
    settings, public_url = services.settings.telegram_bot, services.settings.public_url
    if settings is None or public_url is None:
        raise SystemExit("set-webhook requires PUBLIC_URL and the TELEGRAM_BOT__* settings.")
    webhook_url = str(public_url).rstrip("/") + WEBHOOK_PATH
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
