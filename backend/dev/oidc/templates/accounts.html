<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Choose a test account</title>
    <style>
      :root { color-scheme: dark; }
      body { margin: 0; background: #0b1220; color: #f8fafc; font: 14px/20px Inter, system-ui, sans-serif; }
      main { max-width: 420px; margin: 0 auto; padding: 40px 16px 24px; }
      h1 { margin: 12px 0 8px; font-size: 29px; line-height: 34px; font-weight: 800; letter-spacing: -0.5px; }
      p { margin: 0 0 24px; color: #94a3b8; }
      button { border: 0; background: none; color: inherit; font: inherit; cursor: pointer; }
      button:active { opacity: 0.7; }
      button:focus-visible { outline: 2px solid #38bdf8; outline-offset: 2px; }
      .badge { padding: 3px 10px; border-radius: 99px; background: #fbbf2426; color: #fbbf24; font-size: 11px; font-weight: 700; }
      .role { display: flex; align-items: center; gap: 14px; width: 100%; margin-bottom: 12px; padding: 14px; border: 1px solid #24324a; border-radius: 12px; background: #111a2c; text-align: left; }
      .role:hover { background: #1a2539; }
      .role::after { content: '›' / ''; margin-left: auto; color: #94a3b8; font-size: 22px; }
      .role strong { display: block; font-size: 16px; }
      .role small { color: #94a3b8; font-size: 13px; }
      .initial { flex: none; width: 44px; border-radius: 50%; background: #38bdf826; color: #38bdf8; font-size: 17px; line-height: 44px; font-weight: 800; text-align: center; }
      .initial.pro { background: #c084fc26; color: #c084fc; }
      .initial.new { background: #34d39926; color: #34d399; }
      .actions { display: flex; justify-content: space-between; }
      .actions button { min-height: 44px; padding: 0 4px; color: #38bdf8; font-weight: 600; }
      .actions button[value='fail'] { color: #94a3b8; }
    </style>
  </head>
  <body>
    <main>
      <span class="badge">Development sign-in</span>
      <h1>Choose a test account</h1>
      <p>This page stands in for {{ provider }}. Nothing leaves your development server.</p>
      <form method="post">
        {% for name, role in roles.items() %}
        <button class="role" name="choice" value="{{ name }}">
          <span class="initial {{ name }}" aria-hidden="true">{{ role.title[0] }}</span>
          <span><strong>{{ role.title }}</strong> <small>{{ role.description }}</small></span>
        </button>
        {% endfor %}
        <div class="actions">
          <button name="choice" value="cancel">Cancel</button>
          <button name="choice" value="fail">Simulate a failure</button>
        </div>
      </form>
    </main>
  </body>
</html>
