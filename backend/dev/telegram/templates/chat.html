<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>@{{ username }} (stand-in)</title>
    <style>
      :root { color-scheme: dark; font: 15px/1.4 system-ui, sans-serif; }
      body { display: flex; flex-direction: column; gap: 12px; box-sizing: border-box; height: 100dvh; max-width: 520px; margin: auto; padding: 16px; background: #0b1220; color: #f8fafc; }
      h1 { margin: 0; font-size: 17px; }
      small { color: #94a3b8; }
      #messages { display: flex; flex: 1; flex-direction: column; gap: 8px; overflow-y: auto; }
      #messages p { align-self: flex-end; max-width: 85%; margin: 0; padding: 8px 12px; border-radius: 12px; background: #075985; white-space: pre-wrap; }
      #messages p.bot { align-self: flex-start; background: #1a2539; }
      form { display: flex; gap: 8px; }
      input, button { min-height: 44px; padding: 0 12px; border: 1px solid #24324a; border-radius: 12px; font: inherit; }
      input { flex: 1; min-width: 0; background: #111a2c; }
      button { background: #38bdf8; color: #0b1220; font-weight: 600; }
    </style>
  </head>
  <body>
    <header>
      <h1>@{{ username }}</h1>
      <small>A stand-in for Telegram. You are chat {{ chat_id }}; add ?chatId= to be another.</small>
    </header>
    <main id="messages" aria-live="polite"></main>
    <form>
      <input name="text" aria-label="Message" autocomplete="off" required value="/start{% if start %} {{ start }}{% endif %}" />
      <button>Send</button>
    </form>
    <script>
      const url = 'chats/{{ chat_id }}/messages';
      const list = document.querySelector('#messages');
      const form = document.querySelector('form');

      async function showNewMessages() {
        const messages = await (await fetch(url)).json();
        for (const message of messages.slice(list.childElementCount)) {
          const paragraph = list.appendChild(document.createElement('p'));
          paragraph.className = message.isFromBot ? 'bot' : '';
          // The stand-in API has checked the bot's tags and escaped the user's text.
          paragraph.innerHTML = message.html;
          paragraph.scrollIntoView();
        }
      }

      form.addEventListener('submit', async (event) => {
        event.preventDefault();
        const body = JSON.stringify({ text: form.elements.text.value });
        form.elements.text.value = '';
        await fetch(url, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });
        await showNewMessages();
      });
      setInterval(showNewMessages, 1000);
      showNewMessages();
    </script>
  </body>
</html>
