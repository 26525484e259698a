export const LIVE_SCRIPT_PATH = '/demo/live.js';

/**
 * Keeps the list of orders fresh. It replaces only the cards that changed, and carries over what
 * was typed and where the focus was. The page works without it.
 */
export const LIVE_SCRIPT = `
const list = document.getElementById('orders');

function replace(old, card) {
  const focused = old.contains(document.activeElement) ? document.activeElement : null;
  const controls = [...old.querySelectorAll('input:not([type=hidden]), button')];
  old.replaceWith(card);
  for (const control of controls) {
    const isButton = control.matches('button');
    const twin = card.querySelector(isButton ? '[value=' + control.value + ']' : '[name=' + control.name + ']');
    if (twin && !isButton) twin.value = control.value;
    if (control === focused) twin?.focus();
  }
}

async function refresh() {
  const page = new DOMParser().parseFromString(await (await fetch('/demo')).text(), 'text/html');
  const cards = [...page.getElementById('orders').children];
  for (const old of [...list.children]) if (!page.getElementById(old.id)) old.remove();
  cards.forEach((card, index) => {
    const old = document.getElementById(card.id);
    if (!old) list.insertBefore(card, list.children[index] ?? null);
    else if (!old.isEqualNode(card)) replace(old, card);
  });
}

for (;;) {
  await new Promise((resolve) => setTimeout(resolve, 2000));
  // The server may be restarting, and the next round tries again.
  if (!document.hidden) await refresh().catch(() => {});
}
`;
