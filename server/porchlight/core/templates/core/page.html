{% load i18n static %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} · Porchlight</title>
    <link rel="icon" href="{% static 'core/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'core/page.css' %}">
  </head>
  <body>
    <header>
      <img src="{% static 'core/logo.svg' %}" alt="" width="96" height="96">
      <p>Porchlight</p>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <a href="/privacy">{% translate "Privacy" %}</a>
      <a href="/terms">{% translate "Terms" %}</a>
    </footer>
  </body>
</html>
