{% csrf_token %}
{% for error in form.non_field_errors %}<p class="error banner" role="alert">{{ error }}</p>{% endfor %}
{% for field in form.visible_fields %}
  <div class="field">
    <label for="{{ field.id_for_label }}">{{ field.label }}</label>
    {{ field }}
    {% if field.errors %}
      <p class="error" id="{{ field.auto_id }}_error" role="alert">{{ field.errors.0 }}</p>
    {% elif field.help_text %}
      <p class="hint" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>
    {% endif %}
  </div>
{% endfor %}
