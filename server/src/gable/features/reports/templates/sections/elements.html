<h2>Condition of elements</h2>
<table class="records">
  <thead>
    <tr>
      <th>Element</th>
      <th class="medium-column">Condition</th>
      <th class="narrow-column">Life left</th>
      <th class="narrow-column">Renewal</th>
      <th class="wide-column">Recorded</th>
    </tr>
  </thead>
  {% for section in element_sections %}
  <tr class="group"><th colspan="5">{{ section.name }}</th></tr>
  {% for element, finding in section.rows %}
  {% if finding %}
  <tr>
    <td><b>{{ element.label }}</b></td>
    {% if finding.grade %}
    <td>{{ macros.render_grade_badge(finding.grade) }}</td>
    <td>
      {% if finding.remaining_life_years is not none %}
      {{ finding.remaining_life_years }} {{ "year" if finding.remaining_life_years == 1 else "years" }}
      {% endif %}
    </td>
    <td>{{ finding.renewal_year or "" }}</td>
    {% else %}
    <td colspan="3"><span class="badge">{{ "Not present" if finding.not_present else "Not graded" }}</span></td>
    {% endif %}
    <td>{{ macros.render_attribution(finding) }}</td>
  </tr>
  {{ macros.render_notes_row(finding.notes, column_count=5) }}
  {% else %}
  <tr>
    <td><b>{{ element.label }}</b></td>
    <td colspan="4"><span class="badge">Not graded</span></td>
  </tr>
  {% endif %}
  {% endfor %}
  {{ macros.render_photo_rows(section.photos, column_count=5, names_parent=true) }}
  {% endfor %}
</table>
