header {
  padding: 12px 16px;
  background: var(--navy);
  color: #fff;
  text-align: center;
}

h1 {
  font-size: 17px;
}

header p {
  color: var(--muted-on-navy);
  font-size: 12px;
}

main {
  display: grid;
  gap: 16px;
  max-width: 680px;
  margin: auto;
  padding: 16px;
}

.pilot {
  display: grid;
  gap: 16px;
  padding: 24px;
  border-radius: var(--radius);
  background: var(--navy-raised);
  color: #fff;
  text-align: center;
}

.pilot h2 {
  font-size: clamp(26px, 6vw, 36px);
  line-height: 1.2;
  letter-spacing: -0.6px;
}

/* Room for longer words, so that Reclaim stays put under a waiting thumb. */
.pilot > div {
  min-height: 116px;
  align-content: center;
}

.pilot p {
  margin-top: 8px;
}

.pilot[data-tone='remote'] {
  background: var(--golden);
  color: var(--navy);
}

.pilot[data-tone='returned'] {
  background: var(--success);
}

.pilot[data-tone='failsafe'] {
  background: var(--danger);
}

.reclaim {
  min-height: 96px;
  border: 3px solid #fff;
  border-radius: var(--radius);
  background: var(--danger);
  color: #fff;
  font-size: 28px;
  font-weight: 700;
}

.reclaim:focus-visible {
  outline-color: #fff;
}

.reclaim:disabled {
  border-color: transparent;
  background: rgb(255 255 255 / 12%);
  color: rgb(255 255 255 / 60%);
  cursor: default;
}

.steps {
  padding: 0;
  counter-reset: step;
}

.steps li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-top: 16px;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  flex: 0 0 32px;
  border-radius: 50%;
  background: var(--well);
  font-weight: 700;
  line-height: 32px;
  text-align: center;
}

.steps li[data-done='true']::before {
  content: '✓' / 'Done';
  background: var(--success);
  color: #fff;
}

.steps div {
  flex: 1;
}

.steps :is(button, .button) {
  min-width: 100px;
}

.steps [aria-current='step'] :is(button, .button) {
  border-color: var(--golden);
  background: var(--golden);
}

h3 {
  font-size: 15px;
  font-weight: 600;
}

.steps p,
dt {
  color: var(--muted);
  font-size: 13px;
}

.readings {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 12px;
  margin-top: 12px;
}

dd {
  font-size: 17px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

summary {
  margin: -16px;
  padding: 16px;
  cursor: pointer;
}

.faults div {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 16px;
}

.faults h3 {
  width: 100%;
}

.faults [aria-pressed='true'] {
  border-color: var(--navy-light);
  background: var(--navy-light);
  color: #fff;
}
