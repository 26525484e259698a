/* Until the app has set its colours, the empty page follows the system's. */
html {
  color-scheme: light dark;
  background: var(--page, Canvas);
  -webkit-tap-highlight-color: transparent;
}

/* A tab that was left is only covered by the next. This keeps its layout, and stops its painting. */
[aria-hidden='true'] main {
  content-visibility: hidden;
}

body :focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 1px;
}

/* A field draws its own ring, around its accessory too. A title is no control, and needs none. */
body h1:focus-visible,
body input:focus-visible,
body textarea:focus-visible {
  outline: none;
}

.pressable {
  transition: scale 220ms cubic-bezier(0.16, 1, 0.3, 1);
  user-select: none;
}

.pressable:active:not([aria-disabled='true']) {
  scale: 0.97;
  opacity: 0.85;
}

@media (prefers-reduced-motion: reduce) {
  .pressable:active:not([aria-disabled='true']) {
    scale: none;
  }
}

/* Tailwind's reset would otherwise win, with a grey that is too faint to read. */
body input:placeholder-shown,
body textarea:placeholder-shown,
body input::placeholder,
body textarea::placeholder {
  color: var(--muted);
}
