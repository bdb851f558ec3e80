<h2>Visits without access</h2>
<table class="records">
  <thead>
    <tr>
      <th>Reason</th>
      <th class="wide-column">Recorded</th>
    </tr>
  </thead>
  {# A visit's notes are omitted: like access notes, they can describe the household. #}
  {% for visit in survey.no_access_visits %}
  <tr>
    <td><b>{{ NO_ACCESS_REASON_LABELS[visit.reason] }}</b></td>
    <td>{{ macros.render_attribution(visit) }}</td>
  </tr>
  {{ macros.render_photo_rows(photos_by_parent_id[visit.id], column_count=2) }}
  {% endfor %}
</table>
