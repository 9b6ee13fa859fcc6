<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Sayso</title>
  <style>
    :root { color-scheme: light dark; --background: #F6F7F9; --panel: #FFFFFF; --border: #E2E6ED; --text: #10131A; --secondary: #596170; --accent: #2F55F4; }
    @media (prefers-color-scheme: dark) {
      :root { --background: #0A0B0E; --panel: #14161B; --border: #272B34; --text: #F3F5F9; --secondary: #A3ABB9; --accent: #86A0FF; }
    }
    body { max-width: 640px; margin: 0 auto; padding: 32px 16px 48px; background: var(--background); color: var(--text); font: 16px/24px Inter, system-ui, sans-serif; overflow-wrap: break-word; }
    header { color: var(--accent); font-size: 20px; font-weight: 600; }
    h1 { margin: 16px 0; font-size: 28px; line-height: 34px; font-weight: 600; }
    h2 { margin: 32px 0 8px; font-size: 20px; font-weight: 600; }
    p, ul, ol, li { margin: 8px 0; }
    ul, ol { padding-left: 24px; }
    a { color: var(--accent); }
    .summary { padding: 16px; background: var(--panel); border: 1px solid var(--border); border-radius: 18px; }
    footer { margin-top: 48px; padding-top: 16px; border-top: 1px solid var(--border); color: var(--secondary); font-size: 14px; }
    nav a { display: inline-block; padding: 10px 16px 10px 0; }
  </style>
</head>
<body>
  <header>Sayso</header>
  <main>
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
  </main>
  <footer>
    <nav>
      <a href="terms">Terms of Use</a>
      <a href="privacy">Privacy Policy</a>
      <a href="account-deletion">Delete your account</a>
    </nav>
    <p>{{ operator_name }} · <a href="mailto:{{ operator_email }}">{{ operator_email }}</a></p>
  </footer>
</body>
</html>
