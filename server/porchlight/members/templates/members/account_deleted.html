{% extends "core/page.html" %}{% load i18n %}
{% block title %}{% translate "Your account is closed" %}{% endblock %}
{% block content %}
  <h1>{% translate "Your account is closed" %}</h1>
  <p>{% translate "We’ll erase your data within 30 days. If the account has an email address, we’ll write to you when it’s done." %}</p>
{% endblock %}
