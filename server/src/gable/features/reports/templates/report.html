{% import "macros.html" as macros with context %}
{% set property = survey.property %}
{% set report_title = SURVEY_TYPE_LABELS[survey.type] ~ " survey report" %}
{% set is_draft = survey.status != "approved" %}
{% set cover_photo = survey.photos | selectattr("parent_type", "==", "survey") | selectattr("remote_key") | first | default(none) %}
<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <title>{{ report_title }}: {{ property.address }}</title>
    <meta name="author" content="{{ organisation_name }}">
    <style>{% include "page.css" %}{% include "report.css" %}</style>
  </head>
  <body>
    <table class="masthead">
      <tr>
        <td class="organisation">{{ organisation_name }}</td>
        <td class="brand">{% include "mark.svg" %} <span>Gable</span></td>
      </tr>
    </table>

    <p class="report-title">{{ report_title }}</p>
    <h1>{{ property.address }}</h1>
    <p class="subtitle">
      {% if property.postcode %}{{ property.postcode }} · {% endif %}Reference {{ property.reference }}
    </p>
    {% if is_draft %}
    <p class="draft-notice">
      <b>Draft.</b>
      {% if survey.cancelled_at %}
      This survey was cancelled on {{ survey.cancelled_at | format_date }}.
      {% else %}
      This survey has not been approved, so its findings and prices may change.
      {% endif %}
    </p>
    {% endif %}

    {% include "sections/details.html" %}
    {% include "sections/summary.html" %}
    {% if survey.hazards %}{% include "sections/hazards.html" %}{% endif %}
    {% if element_sections %}{% include "sections/elements.html" %}{% endif %}
    {% if survey.damp_findings %}{% include "sections/damp.html" %}{% endif %}
    {% if survey.repair_lines %}{% include "sections/repairs.html" %}{% endif %}

    {% set general_photos = photos_by_parent_id[none] | reject("==", cover_photo) | list %}
    {% if general_photos %}
    <h2>General photos</h2>
    <table>{{ macros.render_photo_rows(general_photos, column_count=1) }}</table>
    {% endif %}

    {% if survey.no_access_visits %}{% include "sections/no_access.html" %}{% endif %}

    <p class="about">
      This report records what the surveyor saw on the dates shown. Times are UK time.
      {% if survey.hazards %}
      A hazard’s likelihood and urgency are the surveyor’s judgement, and are not a score under the
      Housing Health and Safety Rating System.
      {% endif %}
      Produced with Gable on {{ generated_at | format_date }}.
    </p>
  </body>
</html>
