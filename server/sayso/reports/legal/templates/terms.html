{% extends "page.html" %}
{% block title %}Terms of Use{% endblock %}
{% block content %}
<p class="summary">Sayso is a software tool. It is not a broker or an adviser, and it gives no financial advice. Trading carries risk, including loss of principal.</p>

<h2>Your agreement</h2>
<p>These terms are between you and {{ operator_name }} (“we”). You accept them by creating an account. You must be 18 or older and allowed to use the brokerage account that you connect. Keep your password to yourself: whoever signs in as you can approve trades.</p>

<h2>What Sayso does</h2>
<ul>
  <li>An automated engine scans US stocks and proposes trades. It knows nothing about your goals or finances beyond the account figures that size a proposal.</li>
  <li>Nothing is bought without your approval. An approved order goes to your own brokerage account with a stop attached.</li>
  <li>We never hold your money or your shares. Your brokerage’s own terms apply to every order.</li>
</ul>

<h2>When Sayso sells without asking</h2>
<p>Approving a trade also authorizes its stop. Shares are sold when the stop triggers, when no stop can be attached to a new position, or when a missing stop can’t be restored because the price is already below it. With protective exits on, Sayso may raise the stop. It never loosens one.</p>

<h2>Risks that you accept</h2>
<ul>
  <li>A market order can fill above the price shown. A stop can fill far below its price, especially after a halt or overnight.</li>
  <li>Confidence figures and track records come from past prices. They don’t promise future results, and paper results differ from live ones.</li>
  <li>Prices can be late or wrong, and Sayso, your brokerage or notifications can be unavailable. You can always manage your positions at your brokerage directly.</li>
  <li>Taxes and your brokerage’s trading rules are your responsibility.</li>
</ul>

<h2>Plans</h2>
<p>Paper trading is free. Paid plans are billed monthly by the App Store or Google Play, and renew until you cancel them in that store’s subscription settings. The store handles refunds. When a plan ends, your positions and their stops stay in place.</p>

<h2>Fair use</h2>
<p>Don’t disrupt the service, resell its proposals, or choose a display name that is offensive or impersonates someone. We may close an account that does. To report a name, write to the address below.</p>

<h2>Leaving</h2>
<p>You can disconnect your brokerage or <a href="account-deletion">delete your account</a> at any time. Your positions and stops remain at your brokerage, and Sayso no longer watches them.</p>

<h2>Liability</h2>
<p>Sayso is provided as is. As far as the law allows, we are not liable for trading losses, missed gains or indirect damages. Nothing here removes rights that the law gives you as a consumer.</p>
{% endblock %}
