{% extends "core/page.html" %}{% load i18n %}
{% block title %}{% translate "Privacy policy" %}{% endblock %}
{% block content %}
  <h1>{% translate "Privacy policy" %}</h1>
  <p>{% translate "Porchlight stores what your family enters so that it can show it to your family. It shows no ads, and we don’t sell your data." %}</p>

  <h2>{% translate "What we store" %}</h2>
  <p>{% translate "Your account: an email address or a child’s username, a password hash, your name and language, and a push token for each phone." %}</p>
  <p>{% translate "Your family’s content: members, events, tasks, routines, rewards, lists, notes, messages, photos, school and health records, and Safe Places. A copy is kept on each member’s phone, as far as their role allows. It isn’t end-to-end encrypted, so the operator’s systems can read it." %}</p>
  <p>{% translate "Your family’s subscription: its plan, its dates and the store’s reference number." %}</p>

  <h2>{% translate "Who sees what" %}</h2>
  <p>{% translate "Parents see the family’s content, and decide what each other member sees. Direct messages are seen only by the two people in them, and a private note only by its author." %}</p>

  <h2>{% translate "Children and location" %}</h2>
  <p>{% translate "A child joins only with a parent’s invite. A child’s location is shared only with the parents, only after a parent turns it on, and only if the phone allows it. With background permission, the phone also reports entering and leaving Safe Places." %}</p>

  <h2>{% translate "How long we keep it" %}</h2>
  <p>{% translate "Content stays until it, or the family, is deleted. There is no location history: coordinates are erased after 7 days, and safety alerts after 30 days." %}</p>

  <h2>{% translate "Analytics and crash reports" %}</h2>
  <p>{% translate "Analytics are off until an adult turns them on. We then store the names of opened screens and the time, without your account, for 90 days on our own server." %}</p>
  <p>{% translate "If the app crashes, it may send technical details to Sentry, such as the error’s type and place in the code, the phone model, the system version and a random installation ID. We attach no name, account or family content." %}</p>

  <h2>{% translate "Other companies" %}</h2>
  <p>{% translate "Apple and Google handle purchases, so we never see your card. They also deliver push notifications, which carry no family content. Google Maps draws the map, and learns which area is shown. The operator’s hosting and email providers process data on its behalf." %}</p>

  <h2>{% translate "Your choices" %}</h2>
  <p>{% translate "In Settings you can export your data and delete your account. A parent deletes a child’s account. For any other request about your data, write to the address below. You can also complain to your data protection authority." %}</p>
  <p>{% translate "You lose access at once. Within 30 days we erase your login, messages, private notes, photos, and your health, school and location data. This can’t be undone." %}
    {% translate "What you shared, such as events and lists, stays with your family under “Former member”. A family with no other member is deleted too." %}</p>
  <a class="button" href="{% url 'delete-account' %}">{% translate "Delete your account" %}</a>

  {% include "members/operator.html" %}
{% endblock %}
