{% extends "layout.html" %}
{% block content %}
<p>Heft Pro is free until {{ trial_end }}. Strong reads and alerts now reach you live, and you have a larger board, all four frames, full desk notes and the Market Brief.</p>
<p>After the trial, your subscription renews monthly at the price that your store showed. To avoid the charge, cancel in your App Store or Google Play account at least a day before the trial ends.</p>
{% endblock %}
