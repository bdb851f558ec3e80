<h2>Priced repairs</h2>
{% if rate_set_name %}<p class="section-note">Schedule of rates: {{ rate_set_name }}</p>{% endif %}
<table class="records">
  <thead>
    <tr>
      <th class="narrow-column">Code</th>
      <th>Work</th>
      <th class="medium-column number">Quantity</th>
      <th class="medium-column number">Rate</th>
      <th class="wide-column number">Total</th>
    </tr>
  </thead>
  {% for priority in REPAIR_PRIORITIES %}
  {% set lines = survey.repair_lines | selectattr("priority", "==", priority) | list %}
  {% for line in lines %}
  {% if loop.first %}
  <tr class="group">
    <th colspan="4">{{ macros.render_badge(priority) }}</th>
    <th class="number">{{ lines | sum("line_total_pence") | format_pence }}</th>
  </tr>
  {% endif %}
  <tr>
    <td>{{ line.code }}</td>
    <td>
      <b>{{ line.description }}</b>
      {% set location = line.location or finding_labels.get(line.parent_id) %}
      {{ macros.render_notes([location, line.notes] | select | join(" · ")) }}
      {{ macros.render_attribution(line) }}
    </td>
    <td class="number">{{ line.quantity }} {{ line.unit | format_unit }}</td>
    <td class="number">{{ line.unit_rate_pence | format_pence }}</td>
    <td class="number">{{ line.line_total_pence | format_pence }}</td>
  </tr>
  {{ macros.render_photo_rows(photos_by_parent_id[line.id], column_count=5) }}
  {% endfor %}
  {% endfor %}
  <tr class="total">
    <th colspan="3">Total, excluding VAT</th>
    <td colspan="2" class="number">{{ survey.repair_total_pence | format_pence }}</td>
  </tr>
</table>
