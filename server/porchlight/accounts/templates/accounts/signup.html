{% extends "core/page.html" %}{% load i18n %}
{% block title %}{% translate "Create an account" %}{% endblock %}
{% block content %}
  <h1>{% translate "Create an account" %}</h1>
  {% if is_child %}<p>{% translate "You’ll need an invite code from a parent next." %}</p>{% endif %}
  <form method="post">
    {% include "core/form_fields.html" %}
    <button>{% translate "Create account" %}</button>
  </form>
  {% if is_child %}
    <a class="button" href="?next={{ next|urlencode:'' }}">{% translate "Use an email address" %}</a>
  {% else %}
    <a class="button" href="?child=1&amp;next={{ next|urlencode:'' }}">{% translate "I’m a child without email" %}</a>
  {% endif %}
  <a class="action" href="{% url 'login' %}?next={{ next|urlencode:'' }}">{% translate "I already have an account" %}</a>
{% endblock %}
