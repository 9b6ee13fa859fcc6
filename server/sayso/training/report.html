<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Sayso backtest</title>
  <style>
    body { font: 16px/1.5 system-ui, sans-serif; color: #111827; max-width: 760px; margin: 40px auto; padding: 0 16px; }
    table { border-collapse: collapse; width: 100%; font-variant-numeric: tabular-nums; }
    th, td { border-bottom: 1px solid #e5e7eb; padding: 6px 0; text-align: right; }
    th:first-child, td:first-child { text-align: left; }
    svg { width: 100%; height: auto; margin-top: 16px; }
    .warning { background: #fef3c7; border-radius: 8px; padding: 12px 16px; }
  </style>
</head>
<body>
  <h1>Backtested results</h1>
  <p>
    Model {{ model.version }}, {{ evaluation.first_date }} to {{ evaluation.last_date }}. These trades
    are simulated, with costs, approval delay and gaps through stops. R is a trade's result divided by
    its initial stop distance.
  </p>
  {% if evaluation.first_date <= model.trained_through %}
  <p class="warning">
    The model was trained on data through {{ model.trained_through }}, so results up to that date
    overstate what it does on new data.
  </p>
  {% endif %}

  <h2>Against random entries</h2>
  {% set interval = metrics.excess_r_confidence_interval %}
  <table>
    <tr><td>Proposals</td><td>{{ "{:,}".format(metrics.proposal_count) }}</td></tr>
    <tr><td>Win rate</td><td>{{ "{:.1%}".format(metrics.win_rate) }}</td></tr>
    <tr><td>Mean net R</td><td>{{ "{:+.3f}".format(metrics.mean_net_r) }}</td></tr>
    <tr><td>Mean net R of random entries</td><td>{{ "{:+.3f}".format(metrics.random_entry_mean_net_r) }}</td></tr>
    <tr><td>Excess R</td><td>{{ "{:+.3f}".format(metrics.excess_r) }}</td></tr>
    <tr>
      <td>95% interval, clustered by month</td>
      <td>{{ "{:+.3f} to {:+.3f}".format(*interval) if interval else "Needs two months" }}</td>
    </tr>
  </table>
  {{ cumulative_r_plot | safe }}

  <h2>Calibration</h2>
  <table>
    <tr><td>Candidates, selected or not</td><td>{{ "{:,}".format(metrics.candidate_count) }}</td></tr>
    <tr><td>Calibration error</td><td>{{ "{:.3f}".format(metrics.calibration_error) }}</td></tr>
    <tr>
      <td>Error of a perfectly calibrated model at this sample size</td>
      <td>{{ "{:.3f} to {:.3f}".format(*metrics.perfect_calibration_error_interval) }}</td>
    </tr>
    <tr><td>Brier score</td><td>{{ "{:.4f}".format(metrics.brier_score) }}</td></tr>
    <tr><td>Brier score of the training base rate</td><td>{{ "{:.4f}".format(metrics.base_rate_brier_score) }}</td></tr>
  </table>
  {{ calibration_plot | safe }}

  <h2>By setup</h2>
  <table>
    <tr><th>Setup</th><th>Proposals</th><th>Win rate</th><th>Mean net R</th></tr>
    {% for row in setups %}
    <tr>
      <td>{{ row.setup }}</td>
      <td>{{ "{:,}".format(row.count) }}</td>
      <td>{{ "{:.1%}".format(row.win_rate) }}</td>
      <td>{{ "{:+.3f}".format(row.mean_net_r) }}</td>
    </tr>
    {% endfor %}
  </table>
</body>
</html>
