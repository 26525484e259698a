/* Until the app has set its colours, the empty page follows the system's. */
html {
  color-scheme: light dark;
  background: var(--page, Canvas);
  -webkit-tap-highlight-color: transparent;
}

.navigator {
  position: relative;
  z-index: 0;
  flex: 1;
}

.navigator-page {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
}

/* It keeps its layout, but is not painted, and neither a key nor a screen reader reaches it. */
.navigator-page-covered {
  z-index: -1;
  content-visibility: hidden;
}

@supports not (content-visibility: hidden) {
  .navigator-page-covered {
    visibility: hidden;
  }
}

/* While the app's code is on its way. A quick load never shows this. */
#root:empty::after {
  content: '';
  content: '' / 'Loading';
  margin: auto;
  width: 28px;
  height: 28px;
  border: 3px solid var(--muted, GrayText);
  border-top-color: transparent;
  border-radius: 50%;
  opacity: 0;
  animation: spin-late 900ms linear 400ms infinite;
}

@keyframes spin-late {
  from {
    opacity: 1;
  }
  to {
    opacity: 1;
    rotate: 1turn;
  }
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

/* Room for a field's hint, when a keyboard has it scrolled into view. */
input,
textarea {
  scroll-margin-bottom: 2rem;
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
