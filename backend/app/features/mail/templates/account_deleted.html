{% extends "layout.html" %}
{% block content %}
<p>We have deleted your Heft account with its board, settings and uploads, and signed you out everywhere.</p>
<p>Deleting an account does not stop store billing. If you subscribed to Heft Pro, cancel it in your App Store or Google Play account.</p>
{% endblock %}
