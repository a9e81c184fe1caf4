{% extends "layout.html" %}
{% block content %}
<p>Your free trial ends on {{ trial_end }}.</p>
{% if will_renew %}
<p>Your subscription then renews monthly. To keep Pro, you need do nothing. To avoid the charge, cancel in your App Store or Google Play account at least a day before the trial ends.</p>
{% else %}
<p>You have cancelled, so you won’t be charged and your account moves to the Free plan. Markets beyond its limit stay on your board, frozen, until you remove some or upgrade.</p>
{% endif %}
{% endblock %}
