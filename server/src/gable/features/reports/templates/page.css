/* HTML escaping does not apply inside a stylesheet, so the address arrives through string-set. */
h1 { string-set: address content(); }

@page {
  size: A4;
  margin: 16mm 15mm 18mm;
  font: 7.5pt Roboto, sans-serif;
  color: #657172;

  @bottom-left { content: string(address); width: 150mm; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); }
  {% if is_draft %}
  @top-right { content: "Draft"; font-size: 9pt; font-weight: bold; color: #9b6208; }
  {% endif %}
}
