{% macro render_detail(label, value) %}
<tr><th>{{ label }}</th><td>{{ "Not recorded" if value is none else value }}</td></tr>
{% endmacro %}

{% set property_details %}
<h3>Property</h3>
<table class="details">
  {{ render_detail("Type", property.property_type | capitalize) }}
  {{ render_detail("Built", property.build_year) }}
  {{ render_detail("Bedrooms", property.bedrooms) }}
  {{ render_detail("Reference", property.reference) }}
</table>
{% endset %}

{% set survey_details %}
<h3>Survey</h3>
<table class="details">
  {{ render_detail("Surveyed by", surveyor_names.values() | join(" and ")) }}
  {% if survey.started_at %}
  {{ render_detail("Started", survey.started_at | format_date_time) }}
  {% endif %}
  {% if survey.completed_at and survey.status in ("completed", "approved") %}
  {{ render_detail("Completed", survey.completed_at | format_date_time) }}
  {% endif %}
  {% if survey.approved_at %}
  {% set approval = [survey.approved_at | format_date, approver_name] %}
  {{ render_detail("Approved", approval | select | join(" by ")) }}
  {% else %}
  {{ render_detail("Status", survey.status | replace("_", " ") | capitalize) }}
  {% endif %}
</table>
{% endset %}

<table class="columns panel">
  <tr>
    {% if cover_photo %}
    <td>{{ property_details }}{{ survey_details }}</td>
    <td class="cover">{{ macros.render_photo(cover_photo) }}</td>
    {% else %}
    <td>{{ property_details }}</td>
    <td>{{ survey_details }}</td>
    {% endif %}
  </tr>
</table>
