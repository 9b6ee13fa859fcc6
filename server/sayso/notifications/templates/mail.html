<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ mail.subject }}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#F6F7F9;color:#10131A;font:15px/22px Inter,-apple-system,'Segoe UI',Roboto,sans-serif">
  <div style="max-width:480px;margin:0 auto">
    <p style="margin:0 0 16px;color:#2F55F4;font-size:20px;font-weight:600">Sayso</p>
    <div style="padding:24px;background:#FFFFFF;border:1px solid #E2E6ED;border-radius:18px">
      <h1 style="margin:0;font-size:20px;line-height:28px;font-weight:600">{{ mail.subject }}</h1>
      {% if mail.code %}
      <p style="margin:16px 0 0;padding:16px;background:#ECF0FF;border-radius:14px;font-size:32px;line-height:40px;font-weight:600;letter-spacing:6px;text-align:center">{{ mail.code }}</p>
      {% endif %}
      {% for paragraph in mail.body.split("\n\n") %}
      <p style="margin:16px 0 0;white-space:pre-line">{{ paragraph }}</p>
      {% endfor %}
    </div>
    <p style="margin:16px 0 0;color:#596170;font-size:13px;line-height:18px">{% include "disclosure.txt" %}</p>
  </div>
</body>
</html>
