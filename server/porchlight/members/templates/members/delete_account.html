{% extends "core/page.html" %}{% load i18n %}
{% block title %}{% translate "Delete your account" %}{% endblock %}
{% block content %}
  <h1>{% translate "Delete your account" %}</h1>
  <p>{% translate "You lose access at once. Within 30 days we erase your login, messages, private notes, photos, and your health, school and location data. This can’t be undone." %}</p>
  <p>{% translate "What you shared, such as events and lists, stays with your family under “Former member”. A family with no other member is deleted too." %}</p>
  <p><strong>{% translate "Deleting doesn’t cancel a subscription. The store keeps billing you until you cancel it there:" %}</strong>
    <a href="https://apps.apple.com/account/subscriptions">App Store</a> ·
    <a href="https://play.google.com/store/account/subscriptions">Google Play</a>
  </p>
  <form method="post">
    {% include "core/form_fields.html" %}
    <button class="destructive">{% translate "Delete my account" %}</button>
    {% if is_owner %}
      <p>{% translate "Or enter your password again, and delete every family that you own too: for all its members, and with its children’s accounts." %}</p>
      <button class="destructive" name="deletes_shared_families" value="true">{% translate "Delete my families and my account" %}</button>
    {% endif %}
  </form>
  <a class="action" href="{% url 'password-reset' %}">{% translate "Forgot your password?" %}</a>
{% endblock %}
