{% extends "page.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p class="summary">Deleting your Sayso account is permanent. It doesn’t sell your shares, close your brokerage account or cancel a subscription.</p>

<h2>In the app</h2>
<ol>
  <li>Open Today, then Settings.</li>
  <li>Tap Delete account.</li>
  <li>Enter your password and confirm. Your account is deleted at once.</li>
</ol>

<h2>Without the app</h2>
<p>Write to <a href="mailto:{{ operator_email }}?subject=Delete%20my%20Sayso%20account">{{ operator_email }}</a> from the email address of your account. We’ll reply to confirm that the request is yours, then delete the account.</p>

<h2>What is deleted</h2>
<p>Your profile, brokerage access tokens, push tokens, history, XP, plan records, problem reports and screenshots.</p>

<h2>What stays</h2>
<ul>
  <li>Your positions and stops stay at your brokerage. Sayso no longer watches them. To confirm that its access has ended, remove Sayso from the connected apps in your Alpaca dashboard.</li>
  <li>A subscription keeps renewing until you cancel it in the App Store or Google Play.</li>
  <li>Backups hold a copy until they expire, and our support mailbox keeps the problem reports that you sent.</li>
</ul>
{% endblock %}
