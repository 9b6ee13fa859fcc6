{% extends "page.html" %}
{% block title %}Privacy Policy{% endblock %}
{% block content %}
<p class="summary">{{ operator_name }} keeps only what the app needs to work. There is no advertising, no analytics service and no tracking, and your data is not sold.</p>

<h2>What we store, and why</h2>
<ul>
  <li><strong>Your account:</strong> email, display name, settings and a one-way hash of your password, to sign you in.</li>
  <li><strong>Your brokerage link:</strong> an encrypted access token, the account’s id, balances, holdings and open orders, to size proposals and send the orders that you approve. We never see your brokerage password.</li>
  <li><strong>Your history:</strong> proposals, decisions, orders, positions, daily tasks and XP, so that you can review them.</li>
  <li><strong>Your plan:</strong> the store’s purchase reference and its expiry date. We never see your payment details.</li>
  <li><strong>Your phone’s push token,</strong> to send notifications.</li>
  <li><strong>Problem reports:</strong> the message and screenshot that you send us.</li>
  <li><strong>Your network address,</strong> for up to an hour, to slow down password guessing.</li>
</ul>

<h2>Who else sees it</h2>
<ul>
  <li>Alpaca, your brokerage, receives your orders.</li>
  <li>Apple or Google delivers your notifications and confirms your purchases.</li>
  <li>Our hosting and email providers process data for us.</li>
  <li>Other users see your display name, badge and XP on the leaderboard. They never see your trades or your money.</li>
</ul>

<h2>Your choices</h2>
<p>In Settings you can change your name, turn notifications off, disconnect your brokerage and <a href="account-deletion">delete your account</a>. We keep your data until you do. For a copy of your data or a correction, write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
{% endblock %}
