<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #0b1220; color: #f8fafc; font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, sans-serif">
    <div style="max-width: 480px; margin: 0 auto">
      <p style="margin: 0 0 16px; font-size: 22px; font-weight: 800">Heft</p>
      <div style="padding: 20px 20px 4px; background: #111a2c; border: 1px solid #24324a; border-radius: 12px">
        <h1 style="margin: 0; font-size: 20px; line-height: 28px">{{ subject }}</h1>
        {% block content %}{% endblock %}
      </div>
      <p style="color: #94a3b8; font-size: 12px">Heft gives information only, not trading advice.</p>
    </div>
  </body>
</html>
