<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#07111F" />
    <meta name="format-detection" content="telephone=no" />
    <title>Check a licence</title>
    <link rel="icon" href="/verify/mark.svg" />
    <link rel="stylesheet" href="/verify/styles.css" />
    <script defer src="/verify/main.js"></script>
  </head>
  <body>
    <svg hidden>
      <symbol id="icon-check" viewBox="0 0 24 24">
        <circle cx="12" cy="12" r="10" />
        <path d="m7.5 12.5 3 3 6-7" />
      </symbol>
      <symbol id="icon-clock" viewBox="0 0 24 24">
        <circle cx="12" cy="12" r="10" />
        <path d="M12 6.5V12l3.5 2.5" />
      </symbol>
      <symbol id="icon-minus" viewBox="0 0 24 24">
        <circle cx="12" cy="12" r="10" />
        <path d="M7.5 12h9" />
      </symbol>
      <symbol id="icon-ban" viewBox="0 0 24 24">
        <circle cx="12" cy="12" r="10" />
        <path d="m5 5 14 14" />
      </symbol>
      <symbol id="icon-cross" viewBox="0 0 24 24">
        <circle cx="12" cy="12" r="10" />
        <path d="m8.5 8.5 7 7m0-7-7 7" />
      </symbol>
      <symbol id="icon-question" viewBox="0 0 24 24">
        <circle cx="12" cy="12" r="10" />
        <path d="M9.2 9.5a2.8 2.8 0 1 1 4.2 2.4c-.9.5-1.4 1-1.4 1.8M12 17.2v.1" />
      </symbol>
      <symbol id="icon-scan" viewBox="0 0 24 24">
        <path d="M3 8V3h5m8 0h5v5m0 8v5h-5m-8 0H3v-5m4-4h10" />
      </symbol>
      <symbol id="icon-photo" viewBox="0 0 24 24">
        <path d="M3 4h18v16H3zm0 13 6-6 5 5 3-3 4 4M16 8.5v.1" />
      </symbol>
    </svg>

    <header>
      <div class="column brand">
        <img src="/verify/mark.svg" alt="" width="44" height="44" />
        <div>
          <h1>Check a licence</h1>
          <p id="issuer">Ptarmigan</p>
        </div>
      </div>
    </header>

    <main class="column">
      <section id="data-status" aria-label="Revocation list">
        <div>
          <p id="list-age">No revocation list yet</p>
          <p id="offline-status" hidden></p>
        </div>
        <button id="update-button" type="button">Update</button>
      </section>
      <p id="clock-warning" class="notice warning" hidden>
        This phone’s clock is behind. Dates are checked against the time of the last update.
      </p>
      <noscript><p class="notice error">Turn on JavaScript to check a licence.</p></noscript>

      <section id="introduction" class="prompt">
        <svg class="icon" aria-hidden="true"><use href="#icon-scan" /></svg>
        <h2>Scan the code on the holder’s screen</h2>
        <p>It is checked on this phone and sent nowhere.</p>
      </section>
      <section id="progress" class="prompt" hidden>
        <svg class="icon" aria-hidden="true"><use href="#icon-clock" /></svg>
        <h2>Checking</h2>
        <p>Getting the latest revocation list.</p>
      </section>

      <section id="result" aria-label="Result" hidden>
        <div id="verdict" role="alert">
          <div class="verdict-heading">
            <svg class="icon" aria-hidden="true"><use id="verdict-icon" /></svg>
            <h2 id="verdict-label"></h2>
          </div>
          <p id="verdict-explanation"></p>
        </div>
        <!-- A browser's translation service would receive the holder's details. -->
        <div id="holder" translate="no">
          <p id="result-warning" class="notice" hidden></p>
          <div>
            <h3 id="holder-name"></h3>
            <p id="credential-type"></p>
          </div>
          <div id="validation" class="notice">
            <p id="validation-label"></p>
            <p id="validation-explanation"></p>
          </div>
          <dl id="fields"></dl>
        </div>
        <p id="checked-at"></p>
      </section>

      <p id="scan-error" class="notice error" role="alert" hidden></p>

      <fieldset id="controls" aria-label="Check a code" disabled>
        <button id="scan-button" class="primary" type="button">
          <svg class="icon" aria-hidden="true"><use href="#icon-scan" /></svg>
          Scan with camera
        </button>
        <button id="photo-button" type="button">
          <svg class="icon" aria-hidden="true"><use href="#icon-photo" /></svg>
          Pick a photo
        </button>
        <input id="photo-input" type="file" accept="image/*" aria-label="Photo" hidden />

        <form id="paste-form">
          <label for="paste-input">Or paste a code</label>
          <!-- No name and no spell check, so the browser has no reason to send the text anywhere. -->
          <textarea
            id="paste-input"
            rows="1"
            placeholder="PT1:"
            wrap="off"
            autocomplete="off"
            autocorrect="off"
            spellcheck="false"
            aria-describedby="paste-error"
          ></textarea>
          <button>Check</button>
          <p id="paste-error" role="alert" hidden></p>
        </form>
      </fieldset>

      <section id="stop" aria-labelledby="stop-title" hidden>
        <h2 id="stop-title">This stop</h2>
        <div id="stop-results" translate="no"></div>
        <button id="end-stop-button" type="button">End stop</button>
        <p id="stop-note">Results are never saved. They clear 30 minutes after the last check.</p>
      </section>
    </main>

    <dialog id="camera-dialog" aria-labelledby="camera-title">
      <h2 id="camera-title">Point the camera at the code</h2>
      <div class="camera-preview">
        <video id="camera-video" muted playsinline aria-hidden="true"></video>
      </div>
      <button id="cancel-button" type="button">Cancel</button>
    </dialog>
  </body>
</html>
