{% macro render_badge(value) %}
<span class="badge {{ value }}">{{ value | capitalize }}</span>
{% endmacro %}

{% macro render_grade_badge(grade) %}
<span class="badge grade-{{ grade }}">{{ GRADE_LABELS[grade] }}</span>
{% endmacro %}

{% macro render_notes_row(notes, column_count, indent=false) %}
{% if notes %}
<tr class="notes continuation">
  {% if indent %}<td></td>{% endif %}
  <td colspan="{{ column_count }}">{{ notes }}</td>
</tr>
{% endif %}
{% endmacro %}

{# Names appear on each record only when the survey has more than one surveyor. #}
{% macro render_attribution(record) %}
<p class="detail">
  {{ record.recorded_at | format_date_time }}
  {% if surveyor_names | length > 1 %}<br>{{ surveyor_names[record.surveyor_id] }}{% endif %}
  {% if record.updated_by_id != record.surveyor_id %}
  <br>Edited by {{ surveyor_names[record.updated_by_id] }}
  {% endif %}
</p>
{% endmacro %}

{% macro render_photo(photo, names_parent=false) %}
<figure>
  {% if not photo.remote_key %}
  <p class="photo-placeholder">Photo not yet received</p>
  {% elif photo_urls[photo.remote_key] %}
  <img src="{{ photo_urls[photo.remote_key] }}" alt="{{ photo.caption }}">
  {% else %}
  <p class="photo-placeholder">Photo unavailable</p>
  {% endif %}
  <figcaption>
    <p>
      {% if names_parent %}<b>{{ record_labels[photo.parent_id] }}</b><br>{% endif %}
      {{ photo.caption }}
    </p>
    <p class="detail">
      {{ photo.taken_at | format_date_time }}
      {% if photo.lat is not none and photo.lng is not none %}
      · {{ "%.4f, %.4f" | format(photo.lat, photo.lng) }}
      {% endif %}
      {% if photo.capture_source == "library" %}· From photo library{% endif %}
    </p>
  </figcaption>
</figure>
{%- endmacro %}

{% macro render_photo_rows(photos, column_count, names_parent=false) %}
{% for row_photos in photos | batch(3) %}
<tr class="photos {% if loop.first %}{{ 'gallery' if names_parent else 'continuation' }}{% endif %}">
  <td colspan="{{ column_count }}">
    {% for photo in row_photos %}{{ render_photo(photo, names_parent) }}{% endfor %}
  </td>
</tr>
{% endfor %}
{% endmacro %}
