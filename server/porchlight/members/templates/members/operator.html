{% load i18n %}<h2>{% translate "Who runs this service" %}</h2>
<p>
  {{ operator_name }}<br>
  {% if operator_address %}{{ operator_address }}<br>{% endif %}
  <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>
</p>
