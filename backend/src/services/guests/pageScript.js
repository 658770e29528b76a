/** The only script of a guest's page. Its text is put in the page, so it can use nothing else from this server's code. */
export function followPlan() {
  const POLL_MS = 4000;
  const GIVE_UP_MS = 20_000;

  /** Swaps only the parts that differ, so that the reader keeps their place and unchanged maps stay loaded. */
  function show(next) {
    const [shown, parts] = [[...document.body.children], [...next.body.children]];
    if (shown.length !== parts.length) document.body.replaceChildren(...parts);
    else shown.forEach((part, i) => part.isEqualNode(parts[i]) || part.replaceWith(parts[i]));
    document.title = next.title;
    document.body.dataset.version = next.body.dataset.version;
  }

  /** Gives whether the server answered. An ended link answers 404, with a page that says so. */
  async function check() {
    const headers = { 'If-None-Match': document.body.dataset.version };
    // A guest's phone may be too old for AbortSignal.timeout.
    const request = new AbortController();
    setTimeout(() => request.abort(), GIVE_UP_MS);
    const reply = await fetch(location.href, { headers, cache: 'no-store', signal: request.signal });
    const isPage = reply.headers.get('Content-Type')?.startsWith('text/html') && [200, 404].includes(reply.status);
    if (isPage) show(new DOMParser().parseFromString(await reply.text(), 'text/html'));
    return isPage || reply.status === 304;
  }

  async function poll() {
    if (!document.hidden) document.body.classList.toggle('offline', !(await check().catch(() => false)));
    if (document.body.dataset.version) setTimeout(poll, POLL_MS);
  }

  document.addEventListener('DOMContentLoaded', () => {
    setTimeout(poll, POLL_MS);
    if (location.hash) return;
    document.querySelector('nav .today')?.scrollIntoView({ inline: 'center' });
    document.querySelector('section.today')?.scrollIntoView();
  });
}
