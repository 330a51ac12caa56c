{% extends "core/page.html" %}{% load i18n %}
{% block title %}{% translate "Reset your password" %}{% endblock %}
{% block content %}
  <h1>{% translate "Reset your password" %}</h1>
  <form method="post">
    {% include "core/form_fields.html" %}
    <button>{% translate "Send me a link" %}</button>
  </form>
  <p class="hint">{% translate "Signing in with a username? A parent can set a new password under Members." %}</p>
{% endblock %}
