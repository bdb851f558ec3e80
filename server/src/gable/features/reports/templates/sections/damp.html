<h2>Damp and mould by room</h2>
<table class="records">
  <thead>
    <tr>
      <th>Room</th>
      <th class="medium-column">Severity</th>
      <th class="wide-column">Suspected cause</th>
      <th class="narrow-column">Area</th>
      <th class="narrow-column">Humidity</th>
      <th class="wide-column">Recorded</th>
    </tr>
  </thead>
  {% for finding in survey.damp_findings %}
  <tr>
    <td><b>{{ finding.room }}</b></td>
    <td>{{ macros.render_badge(finding.severity) }}</td>
    <td>{% if finding.severity != "none" %}{{ finding.cause | capitalize }}{% endif %}</td>
    <td>{% if finding.area_m2 is not none %}{{ finding.area_m2 }} m²{% endif %}</td>
    <td>{% if finding.humidity_pct is not none %}{{ finding.humidity_pct }}%{% endif %}</td>
    <td>{{ macros.render_attribution(finding) }}</td>
  </tr>
  {{ macros.render_notes_row(finding.notes, column_count=6) }}
  {{ macros.render_photo_rows(photos_by_parent_id[finding.id], column_count=6) }}
  {% endfor %}
</table>
