<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <title>Logbook check · Countersign</title>
    <style>
      :root {
        --background: #e9eff7; --card: #f7fafe; --border: #d2ddec; --foreground: #0a1b36;
        --muted: #4e5d76; --success: #0b6e3e; --warning: #8f4c00; --destructive: #b52424;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #081627; --card: #10283f; --border: #21405e; --foreground: #e2ecf8;
          --muted: #a3b8d0; --success: #4ad6a0; --warning: #f8c14b; --destructive: #ff9191;
        }
      }
      body {
        margin: 0; background: var(--background); color: var(--foreground);
        font: 500 15px/1.5 system-ui, sans-serif;
      }
      main { max-width: 480px; margin: 0 auto; padding: 32px 16px; --tone: var(--destructive); }
      main.valid { --tone: var(--success); }
      main.reopened { --tone: var(--warning); }
      header { margin-bottom: 28px; font-size: 19px; font-weight: 800; }
      .symbol {
        display: grid; place-items: center; width: 56px; height: 56px; border-radius: 18px;
        background: var(--tone); color: var(--card); font-size: 28px; font-weight: 800;
      }
      h1 { margin: 16px 0 4px; font-size: 24px; line-height: 1.25; }
      p { margin: 0; color: var(--muted); }
      dl {
        margin: 20px 0; padding: 2px 16px; border: 1px solid var(--border); border-radius: 18px;
        background: var(--card);
      }
      dt { padding-top: 12px; color: var(--muted); font-size: 13px; }
      dd { margin: 0; padding-bottom: 12px; font-weight: 700; overflow-wrap: anywhere; }
      dd + dt { border-top: 1px solid var(--border); }
    </style>
  </head>
  <body>
    <main class="{{ state }}">
      <header>Countersign</header>
      <div class="symbol" aria-hidden="true">{% if state == "valid" %}✓{% else %}!{% endif %}</div>
      {% if state == "valid" %}
        <h1>This export is on record</h1>
        <p>Compare these details with the logbook in front of you.</p>
      {% elif state == "reopened" %}
        <h1>This export is out of date</h1>
        <p>An entry was reopened after the export. Ask the resident for a new copy.</p>
      {% elif state == "revoked" %}
        <h1>This export was revoked</h1>
        <p>The resident has withdrawn this copy. Ask for a new one.</p>
      {% else %}
        <h1>No such export is on record</h1>
        <p>Scan the QR code again, or check the address that is printed with it.</p>
      {% endif %}
      {% if export %}
        <dl>
          <dt>College</dt>
          <dd>{{ export.college_name }}</dd>
          <dt>Exported</dt>
          <dd>{{ export.created_at|date:"j M Y, H:i" }} IST</dd>
          <dt>Registration number ends with</dt>
          <dd>{{ export.registration_suffix }}</dd>
          <dt>Verified entries in the period covered</dt>
          <dd>{{ export.entry_count }}</dd>
          <dt>Any entry reopened since</dt>
          <dd>{% if state == "reopened" %}Yes{% else %}No{% endif %}</dd>
          <dt>SHA-256 of the PDF file</dt>
          <dd><code>{{ export.sha256 }}</code></dd>
        </dl>
        <p>A PDF file with another SHA-256 was changed after the export.</p>
      {% endif %}
    </main>
  </body>
</html>
