export const STYLE = `
@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url(/inter.woff2); }
* { box-sizing: border-box; }
body { margin: 0; background: #0D1B2A; color: #0D1B2A; font: 16px/1.4 Inter, system-ui, sans-serif; }
main { display: flex; flex-direction: column; min-height: 100vh; }
header { display: flex; flex: 1; gap: 16px; align-items: center; justify-content: center; padding: 24px; color: #FFF; }
header svg { flex: none; width: 56px; height: 56px; padding: 10px; border-radius: 16px; background: #1E3A5F; fill: none; stroke: #F5A623; stroke-width: 1.8; }
h1 { margin: 0; font-size: 22px; }
header p { margin: 0; color: #C8D8E8; font-size: 14px; }
.sheet { display: grid; gap: 14px; padding: 28px 24px 16px; border-radius: 32px 32px 0 0; background: #FFF; overflow-wrap: anywhere; }
.sheet p { margin: 0; }
label { display: block; font-size: 14px; font-weight: 600; }
.field input { width: 100%; height: 46px; margin-top: 4px; padding: 0 14px; border: 1.5px solid #7D90A3; border-radius: 14px; background: #EEF3FA; color: inherit; font: inherit; }
.field input[aria-invalid="true"] { border-color: #C0392B; }
.sheet .note, .sheet .error { margin-top: 4px; color: #566879; font-size: 13px; font-weight: 400; }
.sheet .error { color: #C0392B; font-weight: 600; }
.choice { display: flex; gap: 12px; align-items: center; min-height: 44px; }
.choice input { flex: none; width: 24px; height: 24px; margin: 0; accent-color: #1E3A5F; }
.actions { display: grid; gap: 4px; }
button { height: 48px; border: 0; border-radius: 14px; background: #F5A623; color: inherit; font: inherit; font-weight: 600; cursor: pointer; }
button[name="cancel"] { background: none; color: #1E3A5F; }
button:active { opacity: 0.75; }
:focus-visible { outline: 3px solid #2D5A8E; outline-offset: 1px; }
@media (min-width: 600px) {
  main { justify-content: center; max-width: 480px; margin: auto; padding-bottom: 48px; }
  header { flex: none; }
  .sheet { border-radius: 32px; }
}
`;
