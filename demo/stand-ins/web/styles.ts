/** The app's colours and shapes, so that the stand-ins' pages feel like part of the demo. */
export const STYLES = `
:root {
  color-scheme: light dark;
  --page: #f1f5f9; --card: #fff; --quiet: #f1f5f9; --outline: #e1e7ef; --wash: #feeee3;
  --text: #0f1729; --secondary: #5b6b82; --brand: #c2410c; --success: #15803d; --danger: #c81e1e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f1729; --card: #1d283a; --quiet: #384252; --outline: #384252; --wash: #373136;
    --text: #f8fafc; --secondary: #a9b6c9; --brand: #fb923c; --success: #4ade80; --danger: #f87171;
  }
}
* { box-sizing: border-box; margin: 0; min-width: 0; }
body { background: var(--page); color: var(--text); font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
main, body > header { max-width: 46rem; margin: 0 auto; padding: 20px; }
body > header { padding-bottom: 0; }
main.narrow { max-width: 26rem; padding-top: 10vh; }
h1 { font-size: 1.4rem; }
h2, h3 { font-size: 1.05rem; }
a { color: var(--brand); font-weight: 600; }
li > a { display: inline-block; padding-block: 12px; }
ul { padding: 0; list-style: none; }
:focus-visible { outline: 3px solid #f97015; outline-offset: 2px; }
.stack { display: grid; gap: 14px; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 10px; }
.row.fields { align-items: end; }
.grow { flex: 1 1 8rem; }
.card { background: var(--card); border: 1px solid var(--outline); border-radius: 20px; padding: 18px; }
.secondary, label { color: var(--secondary); font-size: 0.875rem; }
.figure { font-size: min(2.4rem, 15vw); font-weight: 700; font-variant-numeric: tabular-nums; }
.tag { background: var(--wash); color: var(--brand); border-radius: 8px; padding: 2px 10px; font-size: 0.8rem; font-weight: 600; }
.notice { background: var(--card); border: 1px solid; border-radius: 14px; padding: 10px 14px; color: var(--success); font-weight: 600; }
.notice.problem { color: var(--danger); }
button, .button {
  display: inline-flex; align-items: center; justify-content: center; min-height: 44px; padding: 0 20px;
  border: 1px solid var(--outline); border-radius: 999px; background: var(--card); color: var(--text);
  font: inherit; font-weight: 600; text-decoration: none; cursor: pointer;
}
button:active, .button:active { scale: 0.97; }
button.main { border: 0; background: #f97015 linear-gradient(135deg, #fdb155, #f97015); color: #0f1729; }
button.danger { color: var(--danger); }
.button[aria-current] { background: var(--wash); border-color: #f97015; color: var(--brand); }
label { display: grid; gap: 4px; }
label.check { display: flex; align-items: center; gap: 8px; min-height: 44px; }
input, select { min-height: 44px; width: 100%; padding: 0 14px; border: 1px solid var(--outline); border-radius: 14px; background: var(--quiet); color: var(--text); font: 1rem system-ui, sans-serif; }
input[type='search'] { background: var(--card); }
input[type='checkbox'] { width: 24px; min-height: 24px; accent-color: #f97015; }
`;
