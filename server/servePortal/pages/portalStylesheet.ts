import { colors, motion, radii, sizes, tones } from '../../../src/config/theme';

const TONE_RULES = Object.entries(tones)
  .map(([tone, { foreground, container }]) => `.${tone} { color: ${foreground}; background: ${container}; }`)
  .join('\n');

/** The app's design tokens as CSS. Font URLs are relative to the stylesheet. */
export const PORTAL_STYLESHEET = `
@font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url(inter-400.ttf); }
@font-face { font-family: Inter; font-weight: 700; font-display: swap; src: url(inter-700.ttf); }

* { box-sizing: border-box; margin: 0; min-width: 0; }
:focus-visible { outline: 2px solid ${colors.accent}; outline-offset: 2px; }
html { color-scheme: dark; background: ${colors.background}; color: ${colors.textPrimary}; }
body { max-width: 920px; margin: 0 auto; padding: 12px 12px 48px; font: 0.875rem/1.45 Inter, system-ui, sans-serif; }
a { color: inherit; text-decoration: none; }
h1 { margin-bottom: 4px; font-size: 1.625rem; line-height: 1.25; letter-spacing: -0.02em; }
h2 { font-size: 1.0625rem; }
p, small, summary { color: ${colors.textSecondary}; }
main, .stack, .card { display: flex; flex-direction: column; gap: 16px; overflow-wrap: anywhere; }
.row { display: flex; align-items: center; justify-content: space-between; gap: 8px; }
.row + p { margin-top: 4px; }
.columns, .facts { display: grid; grid-template-columns: repeat(auto-fit, minmax(220px, 1fr)); gap: 16px 12px; }

.signed-in header, .signed-out main {
  border: 1px solid ${colors.outline}; border-radius: ${radii.panel}px; background: ${colors.panel};
}
header { display: flex; align-items: center; gap: 8px 24px; }
.signed-in header { margin-bottom: 32px; padding: 10px 10px 10px 18px; }
.signed-out { display: grid; align-content: center; gap: 24px; max-width: 464px; min-height: 100dvh; }
.signed-out header { justify-content: center; }
.signed-out .brand { font-size: 1.625rem; }
.signed-out main { padding: clamp(18px, 5vw, 36px); }
.brand { display: flex; flex: none; align-items: center; gap: 0.5em; font-size: 1.125rem; font-weight: 700; }
.brand img { width: 1.6em; height: ${sizes.touchTarget}px; }
nav { display: flex; flex: none; gap: 4px; }
nav a { color: ${colors.textSecondary}; }
nav a[aria-current='page'] { color: ${colors.accent}; background: ${colors.accentContainer}; }
.user { display: flex; flex: 1; align-items: center; justify-content: flex-end; gap: 12px; }
.user span { overflow: hidden; color: ${colors.textSecondary}; text-overflow: ellipsis; white-space: nowrap; }
.user form { flex: none; }

nav a, .button {
  display: inline-flex; align-items: center; justify-content: center; min-height: ${sizes.touchTarget}px;
  padding: 0 16px; border: 0; border-radius: ${radii.control}px; font: inherit; font-weight: 700;
  white-space: nowrap; cursor: pointer;
}
nav a:hover, .button:hover { filter: brightness(1.15); }
.button { color: ${colors.textPrimary}; background: ${colors.outline}; }
.button:active { transform: scale(${motion.pressedScale}); }
.primary { color: ${colors.onAccent}; background: ${colors.accent}; }
.plain { flex: 1; padding: 0; background: none; }

.card { padding: 20px; border-radius: ${radii.card}px; background: ${colors.card}; }
.card-footer { flex-wrap: wrap; gap: 12px 8px; padding-top: 16px; border-top: 1px solid ${colors.outline}; }
.card-footer > * { flex: 1 0 auto; }
.card-footer > p { flex: 1000 1 300px; }
.card-footer form .button { width: 100%; }
.empty { gap: 4px; padding: 48px 20px; text-align: center; }
.notice { padding: 12px 20px; border-radius: ${radii.card}px; font-weight: 700; }
.pill {
  display: inline-block; flex: none; padding: 3px 10px; border-radius: ${radii.pill}px;
  font-size: 0.75rem; font-weight: 700; white-space: nowrap;
}
${TONE_RULES}

.field, .field label { display: flex; flex-direction: column; gap: 5px; }
.field span { color: ${colors.textSecondary}; font-size: 0.75rem; font-weight: 700; }
.field input, .field textarea {
  width: 100%; padding: 11px 12px; border: 1px solid ${colors.track}; border-radius: ${radii.control}px;
  color: inherit; background: ${colors.control}; font: inherit; font-size: 1rem; outline-offset: -1px; resize: vertical;
}
.field input.code { font-size: 1.625rem; font-weight: 700; letter-spacing: 0.4em; text-align: center; }
.field:has(.field-error) :is(input, textarea) { border-color: ${colors.danger}; }
span.field-error { color: ${colors.danger}; }
::placeholder { color: ${colors.textSecondary}; }

.plan {
  position: relative; display: flex; flex-direction: column; padding: 16px; border: 1.5px solid ${colors.outline};
  border-radius: ${radii.card}px; background: ${colors.control}; cursor: pointer;
}
.plan:has(:checked) { border-color: ${colors.accent}; }
.plan input { position: absolute; top: 16px; right: 16px; width: 20px; height: 20px; accent-color: ${colors.accent}; }
.plan small { font-size: 0.8125rem; }
.price { font-size: 2.125rem; font-weight: 700; letter-spacing: -0.025em; }

th, dt, td::before {
  color: ${colors.textSecondary}; font-size: 0.6875rem; font-weight: 700; letter-spacing: 0.07em;
  text-align: left; text-transform: uppercase;
}
dd { margin-top: 4px; white-space: pre-line; }
table { width: 100%; margin-bottom: -10px; border-collapse: collapse; table-layout: fixed; }
th { padding: 0 0 10px; }
td { padding: 10px 8px 10px 0; }
td:first-child { font-weight: 700; }
tbody tr { border-top: 1px solid ${colors.outline}; }
summary { margin: -12px 0; padding: 12px 0; cursor: pointer; }
details p { margin-top: 6px; font-size: 0.75rem; }

@media (max-width: 720px) {
  .signed-in header { flex-wrap: wrap; column-gap: 12px; margin-bottom: 20px; padding: 8px; }
  .signed-in .brand { margin-left: 8px; }
  nav { order: 1; width: 100%; }
  nav a { flex: auto; padding: 0 8px; }
  .card, .notice { padding-inline: 16px; }
  thead { position: absolute; clip-path: inset(50%); }
  tbody tr { display: block; padding: 10px 0; }
  td { display: flex; align-items: center; justify-content: space-between; gap: 16px; padding: 2px 0; }
  td:not(:first-child)::before { content: attr(data-label); flex: none; }
}
`;
