<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Pollpost package labels</title>
    <style>
      /* A4 label stock: 2 × 7 labels of 99.1 × 38.1 mm. */
      @page {
        size: A4;
        margin: 0;
      }
      body {
        margin: 0;
        color: #111a32;
        font: 9pt/1.3 system-ui, sans-serif;
      }
      section {
        display: grid;
        grid-template-columns: repeat(2, 99.1mm);
        grid-auto-rows: 38.1mm;
        column-gap: 2.5mm;
        padding: 15.1mm 0 0 4.65mm;
      }
      section + section {
        break-before: page;
      }
      article {
        display: grid;
        grid-template-columns: 34mm minmax(0, 1fr);
        align-items: center;
        padding: 0 4mm 0 2mm;
        overflow: hidden;
        outline: 0.1mm dashed #c5cbd6;
        border-radius: 2mm;
      }
      h2,
      p {
        margin: 0;
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      h2 {
        max-height: 2.4em;
        font-size: 12pt;
        line-height: 1.2;
        white-space: normal;
      }
      .code {
        margin: 0.5mm 0 1.5mm;
        color: #047570;
        font: bold 11pt ui-monospace, monospace;
        letter-spacing: 0.1em;
      }
    </style>
  </head>
  <body>
    {% for page in labels | batch(labels_per_page) %}
    <section>
      {% for label in page %}
      <article>
        {{ render_qr_code(label.package_code) | safe }}
        <div>
          <h2><bdi>{{ label.full_name }}</bdi></h2>
          <p class="code">{{ label.observer_code }}</p>
          <p><b>{{ label.station_number }}</b> · <bdi>{{ label.station_name }}</bdi></p>
          <p>{{ [label.municipality, label.region] | select | join(", ") }}</p>
        </div>
      </article>
      {% endfor %}
    </section>
    {% endfor %}
  </body>
</html>
