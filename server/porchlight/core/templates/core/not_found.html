{% extends "core/page.html" %}{% load i18n %}
{% block title %}{% translate "Page not found" %}{% endblock %}
{% block content %}
  <h1>{% translate "Page not found" %}</h1>
  <p>{% translate "Close this page and return to the app." %}</p>
{% endblock %}
