<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Document Register</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="fonts.css" />
    <style>
      :root {
        --top-inset: 47px;
        --bottom-inset: 34px;
      }
      @media (max-width: 340px) {
        :root {
          --top-inset: 20px;
          --bottom-inset: 0px;
        }
      }
      @media (min-width: 700px) {
        :root {
          --top-inset: 24px;
          --bottom-inset: 20px;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring around a text field and no permanent scroll bar. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* On a phone, a multiline field grows with its text and the thumb of a switch is white. */
      textarea {
        field-sizing: content;
      }
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
      /* react-native-safe-area-context reads its insets from the padding of this element. */
      body > [style*='safe-area-inset'] {
        padding: var(--top-inset) 0 var(--bottom-inset) !important;
      }
      body::before,
      body::after {
        position: fixed;
        z-index: 100000;
        pointer-events: none;
        mix-blend-mode: difference;
      }
      body::before {
        content: '9:41';
        top: 0;
        left: 32px;
        color: white;
        font: 600 15px / var(--top-inset) sans-serif;
      }
      body::after {
        content: '';
        bottom: calc(var(--bottom-inset) / 2 - 9px);
        left: calc(50% - 67px);
        width: 134px;
        height: 5px;
        border-radius: 3px;
        background: white;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
