{% extends "core/page.html" %}{% load i18n %}
{% block title %}{% translate "Sign in" %}{% endblock %}
{% block content %}
  <h1>{% translate "Sign in" %}</h1>
  <form method="post">
    {% include "core/form_fields.html" %}
    <button>{% translate "Sign in" %}</button>
  </form>
  <a class="button" href="{% url 'signup' %}?next={{ next|urlencode:'' }}">{% translate "Create an account" %}</a>
  <a class="action" href="{% url 'password-reset' %}">{% translate "Forgot your password?" %}</a>
{% endblock %}
