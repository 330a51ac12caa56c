{% extends "core/page.html" %}{% load i18n %}
{% block title %}{% translate "Check your email" %}{% endblock %}
{% block content %}
  <h1>{% translate "Check your email" %}</h1>
  <p>{% translate "If that address has an account, a link is on its way. It works for one hour." %}</p>
{% endblock %}
