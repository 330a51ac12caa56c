{% extends "core/page.html" %}{% load i18n %}
{% block title %}{% translate "Terms of use" %}{% endblock %}
{% block content %}
  <h1>{% translate "Terms of use" %}</h1>
  <p>{% translate "Porchlight is a private organizer for your family. By using it, you agree to these terms." %}</p>

  <h2>{% translate "Accounts" %}</h2>
  <p>{% translate "You must be an adult to create a family. Invite a child only if you are their parent or guardian. Keep your password and invite codes safe." %}</p>

  <h2>{% translate "Your content" %}</h2>
  <p>{% translate "What you enter stays yours. You allow us to store it and show it to the members who may see it. Don’t use Porchlight for anything unlawful, or to harass or secretly track anyone. We may close accounts that do. To report abuse, write to the address below." %}</p>

  <h2>{% translate "No medical advice" %}</h2>
  <p>{% translate "Porchlight is not a healthcare provider, and gives no diagnosis, treatment or medical advice. A phone can delay or block reminders, so don’t rely on them alone." %}</p>

  <h2>{% translate "No emergency service" %}</h2>
  <p>{% translate "Porchlight provides no emergency or dispatch service. Locations and alerts can be late, wrong or missing. In an emergency, call your local emergency number." %}</p>

  <h2>{% translate "Subscriptions" %}</h2>
  <p>{% translate "Premium and Family+ are billed by the App Store or Google Play, and renew until you cancel them there. The store handles refunds. When a subscription ends, your data stays readable, and you can’t add more than the Free plan allows." %}</p>

  <h2>{% translate "Leaving" %}</h2>
  <p>{% translate "You can delete your account at any time. Deleting an account or a family doesn’t cancel a subscription. We can’t promise that the service is always available. These terms don’t limit your rights as a consumer." %}</p>

  {% include "members/operator.html" %}
{% endblock %}
