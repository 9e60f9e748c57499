{% macro font_face(family, weight, file_name) -%}
@font-face {
  font-family: "{{ family }}";
  font-weight: {{ weight }};
  src: url("data:font/woff2;base64,{{ encode_font(file_name) }}");
}
{%- endmacro -%}

{% macro padlock(badge_color, badge_symbol) -%}
<svg width="168" height="168" viewBox="0 0 168 168" fill="none" aria-hidden="true">
  <circle cx="84" cy="84" r="80" fill="#ddf7f5" />
  <path d="M63 78V62a21 21 0 0 1 42 0v16" stroke="#111a32" stroke-width="9" />
  <rect x="46" y="74" width="76" height="56" rx="14" fill="#047570" />
  <path d="M84 98v15" stroke="#f4f1d9" stroke-width="7" stroke-linecap="round" />
  <circle cx="84" cy="97" r="8" fill="#f4f1d9" />
  <circle cx="128" cy="126" r="25" fill="{{ badge_color }}" stroke="#fff" stroke-width="5" />
  <path d="{{ badge_symbol }}" stroke="#fff" stroke-width="5" stroke-linecap="round" stroke-linejoin="round" />
</svg>
{%- endmacro -%}

<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#f4f1d9" />
    <title>{{ texts[state ~ "_title"] }} · Pollpost</title>
    <link rel="icon" href="data:," />
    <style>
      {{ font_face("League Spartan", 700, "league-spartan-latin-700-normal.woff2") }}
      {{ font_face("Inter", 400, "inter-latin-400-normal.woff2") }}
      {{ font_face("Inter", 600, "inter-latin-600-normal.woff2") }}
      {% include "reset_page.css" %}
    </style>
  </head>
  <body>
    <header>
      <svg width="48" height="48" viewBox="0 0 48 48" fill="none" aria-hidden="true">
        <rect width="48" height="48" rx="13" fill="#047570" />
        <path d="M6 24q7-11.5 18-11.5T42 24q-7 11.5-18 11.5T6 24Z" fill="#f4f1d9" />
        <circle cx="24" cy="24" r="8" fill="#111a32" />
        <path d="m20.5 24.2 2.5 2.5 4.6-5" stroke="#fff" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round" />
      </svg>
      Pollpost
    </header>

    {% if state == "form" %}
    <main>
      <h1>{{ texts.form_title }}</h1>
      {# On a small phone, the introduction would push an error below the visible area. #}
      {% if not error %}
      <p>{{ texts.form_text }}</p>
      {% endif %}
      <form method="post">
        <label for="password">{{ texts.password_label }}</label>
        <input id="password" name="password" type="password" autocomplete="new-password" required
          minlength="{{ min_length }}" maxlength="{{ max_length }}" aria-describedby="password-note"
          {% if error == "too_short" %}aria-invalid="true"{% endif %} />
        {% if error == "too_short" %}
        <p id="password-note" class="error" role="alert">{{ texts.error_too_short.format(min_length=min_length) }}</p>
        {% else %}
        <p id="password-note" class="hint">{{ texts.password_hint.format(min_length=min_length) }}</p>
        {% endif %}

        <label for="confirmation">{{ texts.confirmation_label }}</label>
        <input id="confirmation" name="confirmation" type="password" autocomplete="new-password" required
          maxlength="{{ max_length }}"
          {% if error == "mismatch" %}aria-invalid="true" aria-describedby="confirmation-note"{% endif %} />
        {% if error == "mismatch" %}
        <p id="confirmation-note" class="error" role="alert">{{ texts.error_mismatch }}</p>
        {% endif %}

        <button>{{ texts.submit }}</button>
      </form>
    </main>
    {% else %}
    <main class="result">
      {% if state == "done" %}
      {{ padlock("#0b7047", "m118 126 7 7 13-14") }}
      {% else %}
      {{ padlock("#8a5300", "M128 115v12l8 5") }}
      {% endif %}
      <h1>{{ texts[state ~ "_title"] }}</h1>
      <p>{{ texts[state ~ "_text"] }}</p>
    </main>
    {% endif %}

    <footer>
      <svg viewBox="0 0 390 64" preserveAspectRatio="none" aria-hidden="true">
        <path d="M0 30C50 0 110 16 170 30S310 4 390 8v56H0Z" fill="#edfbfa" />
        <path d="M0 54c70 16 130-8 210-12s130 6 180 8v14H0Z" fill="#ddf7f5" />
      </svg>
      <p>{{ texts.help }}</p>
    </footer>
  </body>
</html>
