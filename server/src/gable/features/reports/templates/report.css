/* Layout uses fixed tables, which WeasyPrint and the iOS and Android web views all paginate. */
html {
  font: 9pt/1.4 Roboto, sans-serif;
  color: #2c3e50;
  overflow-wrap: break-word;
  -webkit-print-color-adjust: exact;
}
body, h1, h2, h3, p, figure { margin: 0; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: 0; text-align: left; vertical-align: top; font-weight: normal; }

h1 { font-size: 22pt; line-height: 1.2; }
h2 { margin: 8mm 0 2.5mm; font-size: 13pt; break-after: avoid; }
h3 { margin-bottom: 1.5mm; font-size: 9.5pt; break-after: avoid; bookmark-level: none; }
.number { text-align: right; }
.detail { font-size: 7.5pt; line-height: 1.65; color: #657172; }
.section-note { margin: -2mm 0 2.5mm; color: #657172; break-after: avoid; }
.about { margin-top: 6mm; font-size: 7.5pt; color: #657172; break-before: avoid; }

.masthead { margin-bottom: 8mm; border-bottom: 0.6mm solid #206dc8; }
.masthead td { padding-bottom: 3mm; vertical-align: middle; font-size: 13pt; font-weight: bold; }
.brand { width: 30mm; text-align: right; }
.brand svg { width: 8mm; height: 8mm; margin-right: 0.5mm; vertical-align: -1.8mm; }
.report-title { margin-bottom: 1mm; font-size: 11pt; font-weight: bold; color: #206dc8; }
.subtitle { margin-top: 1mm; font-size: 11pt; color: #657172; }
.draft-notice { margin-top: 4mm; padding: 2.5mm 4mm; border-radius: 2mm; background: #fff3e0; }
.draft-notice b { color: #9b6208; }

.columns { margin-top: 5mm; break-inside: avoid; }
.panel { border-radius: 2.5mm; background: #f5f6fa; }
.panel > tbody > tr > td { padding: 4mm; }
.details + h3 { margin-top: 6mm; }
.details th { width: 23mm; color: #657172; }
.details th, .details td { padding-top: 1.2mm; }

.figures { border: 0.25mm solid #dfe3e9; border-radius: 2.5mm; box-sizing: border-box; color: #657172; }
.figures td { padding: 3mm 4mm; }
.figures td + td { border-left: 0.25mm solid #dfe3e9; }
.figures .money { width: 48mm; }
.figure { font-size: 18pt; line-height: 1.25; font-weight: bold; color: #2c3e50; }
.figure.warning { color: #d32b1a; }
.money .figure { color: #1c7e46; }

.charts > tbody > tr > td:not(:last-child) { padding-right: 6mm; }
.charts > tbody > tr > td + td { padding-left: 4mm; }
.bars th, .bars td { padding: 0.7mm 0; vertical-align: middle; }
.bars th { width: 21mm; }
.bars .number { width: 8mm; font-weight: bold; }
.bars.money .number { width: 23mm; }
.track { border-radius: 1.2mm; background: #f0f4f7; }
.bar { height: 2.4mm; border-radius: 1.2mm; background: var(--chart); }

.key-findings-title { margin-top: 5mm; }
.key-findings th { width: 21mm; }
.key-findings th, .key-findings td { padding: 0.8mm 0; }

.records { border-bottom: 0.25mm solid #dfe3e9; }
.records tr:not(.notes), .photos { break-inside: avoid; }
.records th, .records td { padding: 1.4mm 2mm; }
.records td { border-top: 0.25mm solid #dfe3e9; }
.records thead th {
  background: #e8f4f8;
  font-size: 7pt;
  font-weight: bold;
  text-transform: uppercase;
  color: #4f6679;
}
.narrow-column { width: 14mm; }
.medium-column { width: 19mm; }
.wide-column { width: 24mm; }
.group { break-after: avoid; }
.group th { border-top: 0.25mm solid #dfe3e9; background: #f8f9fa; font-weight: bold; color: #206dc8; }
.group .number { color: inherit; }
.total { break-before: avoid; }
.total th, .total td { border-top: 0.4mm solid #27ae60; vertical-align: middle; font-weight: bold; }
.total td { font-size: 14pt; color: #1c7e46; }

.continuation { break-before: avoid; }
.notes td { padding-top: 0; border-top: none; white-space: pre-line; color: #4f6679; }
.photos td { padding: 0 0 2mm; border-top: none; }
.gallery td { padding-top: 2.5mm; border-top: 0.25mm solid #dfe3e9; }
figure { display: inline-block; width: 57mm; margin-left: 2mm; vertical-align: top; }
figure img, .photo-placeholder { display: block; width: 57mm; height: 42.75mm; border-radius: 1.5mm; background: #f0f4f7; }
figure img { object-fit: contain; }
.cover figure { display: block; width: 82mm; margin: 0; }
.cover img, .cover .photo-placeholder { width: 82mm; height: 61.5mm; line-height: 61.5mm; }
figcaption { margin-top: 1mm; font-size: 8pt; line-height: 1.3; }
.photo-placeholder { line-height: 42.75mm; text-align: center; color: #657172; }

.badge {
  padding: 0.6mm 1.6mm;
  border-radius: 1.2mm;
  background: var(--tint, #f0f4f7);
  color: var(--text, #657172);
  font-size: 8pt;
  font-weight: bold;
  white-space: nowrap;
}
.grade-1, .grade-2, .none { --text: #1c7e46; --tint: #e8f6ef; --chart: #27ae60; }
.grade-2 { --chart: #a3d58a; }
.minor, .routine { --text: #206dc8; --tint: #e3f2fd; --chart: #4a90e2; }
.grade-3, .moderate, .urgent, .significant { --text: #9b6208; --tint: #fff3e0; --chart: #f39c12; }
.grade-4, .severe, .emergency { --text: #d32b1a; --tint: #ffeded; --chart: #d32b1a; }
.planned { --chart: #95a5a6; }
