<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Returning to Heft</title>
  </head>
  <body style="background: #0b1220" onload="document.forms[0].submit()">
    <form method="post" action="{{ action }}">
      {% for name, value in fields.items() %}
      <input type="hidden" name="{{ name }}" value="{{ value }}" />
      {% endfor %}
    </form>
  </body>
</html>
