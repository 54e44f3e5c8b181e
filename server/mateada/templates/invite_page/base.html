<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta property="og:site_name" content="Mateada">
    <meta property="og:title" content="{{ title }}">
    <title>{{ title }} · Mateada</title>
    <style>
      body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: #1f4529; color: #fffbf0; font: 17px/1.45 system-ui, sans-serif; text-align: center; }
      main { max-width: 22rem; padding: 1.5rem; }
      h1 { margin: 0.5rem 0 1.5rem; font: 600 2rem/1.2 Georgia, serif; }
      a { display: block; margin-bottom: 2rem; padding: 0.85rem; border-radius: 14px; background: #fffbf0; color: #1f4529; font-weight: 600; text-decoration: none; }
      code { display: block; padding: 0.85rem; border: 1px dashed #e9b756; border-radius: 14px; font-size: 1.5rem; letter-spacing: 0.15em; -webkit-user-select: all; user-select: all; }
      .logo { font-size: 4.5rem; }
    </style>
  </head>
  <body>
    <main>
      <div class="logo" aria-hidden="true">🧉</div>
      <h1>{{ title }}</h1>
      {% if code %}
      <a href="{{ app_url }}">{{ open_label }}</a>
      <p>{{ code_instructions }}</p>
      <code>{{ code }}</code>
      {% else %}
      <p>{{ incomplete_link_message }}</p>
      {% endif %}
    </main>
  </body>
</html>
