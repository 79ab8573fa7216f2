<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pilot's console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/theme.css" />
    <link rel="stylesheet" href="/console.css" />
    <script type="module" src="/console.js"></script>
  </head>
  <body>
    <header>
      <h1>Pilot's console</h1>
      <p id="aircraft">Simulated controller</p>
    </header>

    <main>
      <p id="trouble" class="banner" role="alert" hidden></p>

      <section id="pilot" class="pilot" aria-labelledby="headline">
        <div role="status">
          <h2 id="headline">Starting…</h2>
          <p id="explanation"></p>
        </div>
        <button id="reclaim" class="reclaim" data-action="reclaim" disabled>Reclaim</button>
      </section>

      <section class="card" aria-labelledby="steps-title">
        <h2 id="steps-title">Hand over in three steps</h2>
        <ol class="steps">
          <li id="step-link">
            <div>
              <h3>Sign in</h3>
              <p id="link-note"></p>
            </div>
            <a id="sign-in" class="button" href="/sign-in" hidden>Sign in</a>
            <button id="reconnect" data-action="reconnect" hidden>Connect again</button>
          </li>
          <li id="step-fly">
            <div>
              <h3>Take off</h3>
              <p>An operator cannot take off. Landing takes the aircraft back.</p>
            </div>
            <button id="takeoff" data-action="takeoff">Take off</button>
            <button id="land" data-action="land" hidden>Land</button>
          </li>
          <li id="step-enable">
            <div>
              <h3>Enable remote operation</h3>
              <p id="enable-note"></p>
            </div>
            <button id="enable" data-action="enable">Enable</button>
            <button id="disable" data-action="disable" hidden>Disable</button>
          </li>
        </ol>
      </section>

      <section class="card" aria-labelledby="readings-title">
        <h2 id="readings-title">Aircraft</h2>
        <dl class="readings">
          <div>
            <dt>Height</dt>
            <dd id="height">–</dd>
          </div>
          <div>
            <dt>Speed</dt>
            <dd id="speed">–</dd>
          </div>
          <div>
            <dt>Heading</dt>
            <dd id="heading">–</dd>
          </div>
          <div>
            <dt>Battery</dt>
            <dd id="battery">–</dd>
          </div>
          <div>
            <dt>Mode</dt>
            <dd id="mode">–</dd>
          </div>
          <div>
            <dt>Video</dt>
            <dd id="video">–</dd>
          </div>
        </dl>
      </section>

      <details class="card">
        <summary>Rehearse a fault</summary>
        <div class="faults">
          <div role="group" aria-labelledby="answers-title">
            <h3 id="answers-title">Requests for control</h3>
            <button id="allow" data-action="allow">Allow</button>
            <button id="deny" data-action="deny">Deny</button>
            <button id="ignore" data-action="ignore">Ignore</button>
          </div>
          <div role="group" aria-labelledby="telemetry-title">
            <h3 id="telemetry-title">Telemetry</h3>
            <button id="resume-telemetry" data-action="resume-telemetry">Send</button>
            <button id="pause-telemetry" data-action="pause-telemetry">Pause</button>
          </div>
          <div role="group" aria-labelledby="battery-title">
            <h3 id="battery-title">Battery</h3>
            <button data-action="battery" data-pct="100">100%</button>
            <button data-action="battery" data-pct="19">19%</button>
            <button data-action="battery" data-pct="9">9%</button>
            <button data-action="low-battery">Low-battery return</button>
          </div>
        </div>
      </details>
    </main>
  </body>
</html>
