{% extends "core/page.html" %}{% load i18n %}
{% block title %}{% translate "You’re all set" %}{% endblock %}
{% block content %}
  <h1>{% translate "You’re all set" %}</h1>
  <p>{% translate "Open the Porchlight app and sign in." %}</p>
{% endblock %}
