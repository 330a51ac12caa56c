@font-face {
  font-family: Rubik;
  font-weight: 400;
  font-display: swap;
  src: url('Rubik_400Regular.ttf');
}
@font-face {
  font-family: Rubik;
  font-weight: 600;
  font-display: swap;
  src: url('Rubik_600SemiBold.ttf');
}

/* The values of src/theme/tokens.ts. */
:root {
  --background: #f4f5f7;
  --surface: #ffffff;
  --text: #12171a;
  --secondary-text: #566069;
  --primary: #0a4a4a;
  --on-primary: #ffffff;
  --error: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1315;
    --surface: #172023;
    --text: #edf2f2;
    --secondary-text: #a2b1b3;
    --primary: #6fd3c5;
    --on-primary: #04302e;
    --error: #ff9c94;
  }
}

* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.45 Rubik, system-ui, sans-serif; }
header { padding: 16px 16px 48px; background: linear-gradient(160deg, #063b3f, #0c6b66); color: #ffffff; text-align: center; }
header img { display: block; margin: auto; }
header p { margin: 0; font-size: 22px; font-weight: 600; }
main { width: min(100% - 32px, 440px); margin: -32px auto 0; padding: 24px; border-radius: 20px; background: var(--surface); overflow-wrap: anywhere; }
footer { display: flex; justify-content: center; gap: 16px; padding: 8px; font-size: 14px; }
h1 { margin: 0 0 16px; font-size: min(22px, 6vw); line-height: 1.25; }
h2 { margin: 24px 0 8px; font-size: 18px; }
a { color: var(--primary); font-weight: 600; }
footer a, a.action { display: block; padding: 13px 4px; text-align: center; text-decoration: none; }
label { display: block; margin-bottom: 4px; font-size: 14px; font-weight: 600; }
input, button, a.button { width: 100%; min-height: 52px; padding: 14px 16px; border-radius: 12px; font: inherit; }
input { border: 1px solid var(--secondary-text); background: transparent; color: inherit; }
input[aria-invalid='true'] { border-color: var(--error); }
button, a.button { display: block; margin: 8px 0; border: 0; background: var(--primary); color: var(--on-primary); font-weight: 600; text-align: center; text-decoration: none; }
a.button { background: color-mix(in srgb, var(--primary) 12%, var(--surface)); color: var(--primary); }
button.destructive { background: var(--error); }
:is(button, a):active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 1px; }
.field { margin-bottom: 16px; }
.hint, .error { margin: 4px 0 0; color: var(--secondary-text); font-size: 14px; }
.error { color: var(--error); }
.banner { margin-bottom: 16px; padding: 12px; border-radius: 12px; background: color-mix(in srgb, var(--error) 11%, var(--surface)); }
