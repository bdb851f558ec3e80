{% macro render_badge(value) %}
<span class="badge {{ value }}">{{ value | capitalize }}</span>
{% endmacro %}

{% macro render_grade_badge(grade) %}
<span class="badge grade-{{ grade }}">{{ GRADE_LABELS[grade] }}</span>
{% endmacro %}

{% macro render_notes(notes) %}
{% if notes %}<p class="notes">{{ notes }}</p>{% endif %}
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

{% macro render_photo(photo) %}
<figure>
  {% if photo.remote_key %}
  <img src="{{ photo_urls[photo.remote_key] }}" alt="{{ photo.caption }}">
  {% else %}
  <p class="pending-photo">Photo not yet received</p>
  {% endif %}
  <figcaption>
    {% if photo.caption %}<p>{{ photo.caption }}</p>{% endif %}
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

{% macro render_photo_rows(parent_id, column_count) %}
{% for photos in photos_by_parent_id.get(parent_id, []) | batch(3) %}
<tr class="photos {{ 'first' if loop.first else '' }}">
  <td colspan="{{ column_count }}">{% for photo in photos %}{{ render_photo(photo) }}{% endfor %}</td>
</tr>
{% endfor %}
{% endmacro %}
