{% set graded_findings = survey.element_findings | selectattr("grade") | list %}
{% set poor_findings = graded_findings | selectattr("grade", ">=", 3) | list %}
{% set damp_rooms = survey.damp_findings | selectattr("severity", "in", ("moderate", "severe")) | list %}
{% set urgent_lines = survey.repair_lines | selectattr("priority", "in", ("emergency", "urgent")) | list %}

{% macro render_count(label, records, is_warning=false) %}
<td>
  <p class="figure {{ 'warning' if is_warning and records else '' }}">{{ records | length }}</p>
  {{ label }}
</td>
{% endmacro %}

{% macro render_bar(label, class_name, value, total, text) %}
<tr>
  <th>{{ label }}</th>
  <td>
    <div class="track">
      {% if value and total %}
      <div class="bar {{ class_name }}" style="width: {{ (100 * value / total) | round(1) }}%"></div>
      {% endif %}
    </div>
  </td>
  <td class="number">{{ text }}</td>
</tr>
{% endmacro %}

{% macro render_key_finding(badge, findings) %}
{% if findings %}
<tr>
  <th>{{ badge }}</th>
  <td>{% for finding in findings %}{{ record_labels[finding.id] }}{{ "" if loop.last else ", " }}{% endfor %}</td>
</tr>
{% endif %}
{% endmacro %}

<h2>Summary</h2>
<table class="figures">
  <tr>
    {% if survey.type == "stock_condition" %}
    {{ render_count("Elements graded", graded_findings) }}
    {{ render_count("Poor or very poor", poor_findings, is_warning=true) }}
    {% elif survey.type == "damp_mould" %}
    {{ render_count("Rooms inspected", survey.damp_findings) }}
    {{ render_count("Moderate or severe", damp_rooms, is_warning=true) }}
    {% else %}
    {{ render_count("Repairs", survey.repair_lines) }}
    {{ render_count("Emergency or urgent", urgent_lines, is_warning=true) }}
    {% endif %}
    {{ render_count("Hazards", survey.hazards, is_warning=true) }}
    <td class="money">
      <p class="figure">{{ survey.repair_total_pence | format_pence }}</p>
      Repairs, excluding VAT
    </td>
  </tr>
</table>

<table class="columns charts">
  <tr>
    {% if graded_findings %}
    <td>
      <h3>Elements by condition</h3>
      <table class="bars">
        {% for grade, label in GRADE_LABELS.items() %}
        {% set count = graded_findings | selectattr("grade", "==", grade) | list | length %}
        {{ render_bar(label, "grade-" ~ grade, count, graded_findings | length, count) }}
        {% endfor %}
      </table>
    </td>
    {% elif survey.damp_findings %}
    <td>
      <h3>Rooms by severity</h3>
      <table class="bars">
        {% for severity in DAMP_SEVERITIES %}
        {% set count = survey.damp_findings | selectattr("severity", "==", severity) | list | length %}
        {{ render_bar(severity | capitalize, severity, count, survey.damp_findings | length, count) }}
        {% endfor %}
      </table>
    </td>
    {% endif %}
    {% if survey.repair_lines %}
    <td>
      <h3>Repair value by priority</h3>
      <table class="bars money">
        {% for priority in REPAIR_PRIORITIES %}
        {% set pence = survey.repair_lines | selectattr("priority", "==", priority) | sum("line_total_pence") %}
        {{ render_bar(priority | capitalize, priority, pence, survey.repair_total_pence, pence | format_pence) }}
        {% endfor %}
      </table>
    </td>
    {% endif %}
  </tr>
</table>

{% if poor_findings or damp_rooms %}
<h3 class="key-findings-title">Needs attention</h3>
<table class="key-findings">
  {% for grade in (4, 3) %}
  {{ render_key_finding(macros.render_grade_badge(grade), poor_findings | selectattr("grade", "==", grade) | list) }}
  {% endfor %}
  {% for severity in ("severe", "moderate") %}
  {{ render_key_finding(macros.render_badge(severity), damp_rooms | selectattr("severity", "==", severity) | list) }}
  {% endfor %}
</table>
{% endif %}
