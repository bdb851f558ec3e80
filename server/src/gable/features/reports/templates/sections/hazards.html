<h2>Hazards</h2>
<table class="records">
  <thead>
    <tr>
      <th>Hazard</th>
      <th class="medium-column">Urgency</th>
      <th class="medium-column">Likelihood</th>
      <th class="wide-column">Recorded</th>
    </tr>
  </thead>
  {% for urgency in HAZARD_URGENCIES %}
  {% for hazard in survey.hazards if hazard.urgency == urgency %}
  <tr>
    <td>
      <b>{{ HAZARD_CATEGORY_LABELS[hazard.category] }}</b>
      {% if hazard.parent_id in record_labels %}· {{ record_labels[hazard.parent_id] }}{% endif %}
    </td>
    <td>{{ macros.render_badge(hazard.urgency) }}</td>
    <td>{{ hazard.likelihood | capitalize }}</td>
    <td>{{ macros.render_attribution(hazard) }}</td>
  </tr>
  {{ macros.render_notes_row(hazard.description, column_count=4) }}
  {{ macros.render_photo_rows(photos_by_parent_id[hazard.id], column_count=4) }}
  {% endfor %}
  {% endfor %}
</table>
