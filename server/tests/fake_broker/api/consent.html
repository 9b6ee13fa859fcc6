<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Authorize Sayso</title>
    <style>
      :root { color-scheme: light dark; --page: #f6f6f4; --card: #fff; --text: #18181b; --muted: #5f6068; --line: #dededa; --accent: #f5cf3d; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #111113; --card: #1c1c20; --text: #f4f4f5; --muted: #a5a6ae; --line: #34343a; }
      }
      * { box-sizing: border-box; }
      body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.45 system-ui, sans-serif; }
      form { display: flex; flex-direction: column; gap: 20px; max-width: 440px; min-height: 100dvh; margin: auto; padding: 20px; }
      header { display: flex; align-items: center; justify-content: space-between; font-weight: 700; }
      header span { padding: 3px 10px; border-radius: 99px; background: var(--accent); color: #18181b; font-size: 12px; letter-spacing: 0.06em; text-transform: uppercase; }
      h1 { margin: 16px 0 6px; font-size: 26px; line-height: 1.2; }
      p, ul { margin: 0; color: var(--muted); }
      ul { margin-top: 8px; padding-left: 20px; }
      fieldset { display: grid; gap: 8px; margin: 0; padding: 0; border: 0; }
      legend { margin-bottom: 8px; padding: 0; font-weight: 600; }
      label { display: flex; align-items: center; gap: 12px; padding: 12px 14px; border: 1px solid var(--line); border-radius: 12px; background: var(--card); }
      label:has(:checked) { border-color: var(--text); }
      input { flex: none; width: 20px; height: 20px; margin: 0; accent-color: var(--text); }
      small { display: block; color: var(--muted); font-size: 14px; }
      footer { display: grid; gap: 8px; margin-top: auto; text-align: center; }
      button { min-height: 50px; border: 1px solid var(--line); border-radius: 12px; background: none; color: inherit; font: inherit; font-weight: 600; }
      button[value="allow"] { border: 0; background: var(--accent); color: #18181b; }
      button:active { opacity: 0.7; }
    </style>
  </head>
  <body>
    <form method="post">
      <header>Test Brokerage <span>{{ mode }}</span></header>
      <section>
        <h1>Authorize Sayso</h1>
        <p>Sayso is asking for permission to:</p>
        <ul>
          <li>See your balances, positions and orders</li>
          <li>Place, change and cancel orders</li>
        </ul>
      </section>
      <fieldset>
        <legend>Account</legend>
        <label>
          <input type="radio" name="account_id" value="" checked />
          <span>New {{ mode }} account <small>Starts with ${{ "{:,.0f}".format(default_cash) }}</small></span>
        </label>
        {% for book in books %}
        <label>
          <input type="radio" name="account_id" value="{{ book.account.id }}" />
          <span>
            Account {{ book.account.account_number }}
            <small>${{ "{:,.2f}".format(book.compute_equity()) }} · {{ book.account.positions | join(", ") or "No positions" }}</small>
          </span>
        </label>
        {% endfor %}
      </fieldset>
      <footer>
        <button name="decision" value="allow">Allow</button>
        <button name="decision" value="deny">Deny</button>
        <small>Simulated brokerage. No real money moves.</small>
      </footer>
    </form>
  </body>
</html>
