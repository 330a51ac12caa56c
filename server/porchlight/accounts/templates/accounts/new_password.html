{% extends "core/page.html" %}{% load i18n %}
{% block title %}{% translate "Reset your password" %}{% endblock %}
{% block content %}
  <h1>{% translate "Reset your password" %}</h1>
  {% if validlink %}
    <form method="post">
      {% include "core/form_fields.html" %}
      <button>{% translate "Save password" %}</button>
    </form>
  {% else %}
    <p>{% translate "This link has expired or was already used." %}</p>
    <a class="button" href="{% url 'password-reset' %}">{% translate "Send me a link" %}</a>
  {% endif %}
{% endblock %}
