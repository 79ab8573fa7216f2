@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/inter.woff2') format('woff2');
}

:root {
  --navy: #0d1b2a;
  --navy-raised: #1e3a5f;
  --navy-light: #2d5a8e;
  --golden: #f5a623;
  --page: #eef3fa;
  --card: #fff;
  --well: #dde8f5;
  --border: #c8d8e8;
  --muted: #566879;
  --muted-on-navy: #b4c5d8;
  --success: #17784d;
  --warning: #b45309;
  --danger: #c0392b;
  --radius: 14px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--page);
  color: var(--navy);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

button,
.button {
  display: inline-grid;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1.5px solid var(--border);
  border-radius: 10px;
  background: var(--card);
  color: var(--navy);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

:is(button, .button):active {
  opacity: 0.75;
}

:focus-visible {
  outline: 3px solid var(--navy);
  outline-offset: 2px;
}

.card {
  padding: 16px;
  border: 1.5px solid var(--border);
  border-radius: var(--radius);
  background: var(--card);
  box-shadow: 0 2px 8px rgb(13 27 42 / 6%);
}

.card h2,
summary {
  font-size: 17px;
  font-weight: 700;
}

.banner {
  padding: 12px 16px;
  border-radius: var(--radius);
  background: var(--warning);
  color: #fff;
  font-weight: 600;
}
