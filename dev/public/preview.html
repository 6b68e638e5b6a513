<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Document Register preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 24px 48px;
        align-items: center;
        justify-content: center;
        min-height: 100vh;
        margin: 0;
        background: light-dark(#dad8d0, #23252b);
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: clamp(568px, 100vh - 40px, 844px);
        border: 8px solid #0b0c0f;
        border-radius: 48px;
        background: Canvas;
      }
      aside,
      form {
        display: grid;
        gap: 10px;
        width: 260px;
      }
      h1,
      h2,
      p {
        margin: 0;
      }
      h1 {
        font-size: 22px;
      }
      h2 {
        margin-top: 14px;
        font-size: 15px;
      }
      button,
      input[type='text'] {
        padding: 10px 12px;
        border: 1px solid #8886;
        border-radius: 10px;
        background: Canvas;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe title="App"></iframe>
    <aside>
      <h1>Document Register</h1>
      <p>The phone app, with stand-ins for its native modules. The first load takes about a minute.</p>
      <h2>Data</h2>
      <button data-control="loadSampleData">Replace with sample data</button>
      <button data-control="eraseData">Erase all data</button>
      <h2>Forced failures</h2>
      <form id="faults">
        <label><input type="checkbox" name="isPermissionDenied" /> Permissions denied</label>
        <label><input type="checkbox" name="isDiskFull" /> Disk full</label>
        <label><input type="checkbox" name="isPrinterBroken" /> Printing fails</label>
      </form>
      <h2>App link</h2>
      <form id="link">
        <input type="text" name="url" aria-label="App link" value="docregister://due" />
        <button>Open link</button>
      </form>
    </aside>
    <script type="module">
      const frame = document.querySelector('iframe');
      const { faults, link } = document.forms;
      const getControls = () => frame.contentWindow.previewControls;

      frame.src = `app.html${location.search}`;
      frame.addEventListener('load', () => faults.reset());

      for (const button of document.querySelectorAll('[data-control]')) {
        button.addEventListener('click', async () => {
          if (!confirm('This deletes the data in the preview.')) return;
          button.disabled = true;
          await getControls()[button.dataset.control]().catch(alert);
          location.reload();
        });
      }
      faults.addEventListener('change', () => {
        const entries = [...faults.elements].map((checkbox) => [checkbox.name, checkbox.checked]);
        getControls().setFaults(Object.fromEntries(entries));
      });
      link.addEventListener('submit', (event) => {
        event.preventDefault();
        getControls().openLink(link.elements.url.value);
      });
    </script>
  </body>
</html>
