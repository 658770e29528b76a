/** Lets the server store the first write that matches, and cuts its reply. Gives a promise of that cut. */
export function cutReply(page, method, path) {
  return new Promise((resolve) => {
    let isCut = false;
    page.route(
      (url) => path.test(url.pathname),
      async (route) => {
        if (isCut || route.request().method() !== method) return route.fallback();
        isCut = true;
        await route.fetch();
        await route.abort('connectionreset');
        resolve();
      },
    );
  });
}

/** Like `cutReply`, but every call fails from then on, until the function that this resolves to is called. */
export async function dropLinkDuring(page, method, path, action) {
  let isDown = false;
  await page.route('**/api/**', async (route) => {
    const request = route.request();
    if (isDown) return route.abort('connectionreset');
    if (request.method() !== method || !path.test(new URL(request.url()).pathname)) return route.fallback();
    isDown = true;
    await route.fetch();
    return route.abort('connectionreset');
  });
  await action();
  return () => page.unroute('**/api/**');
}

/**
 * Taps, and taps the same spot again 150 ms later. The page's own clock times the second tap, so a busy machine
 * cannot stretch the gap. Gives the name of any other control that the second tap reached.
 */
export async function doubleTap(page, control) {
  await control.evaluate((first) => {
    window.secondTap = new Promise((resolve) => {
      const tapAgain = ({ clientX, clientY }) =>
        setTimeout(() => {
          const target = document.elementFromPoint(clientX, clientY);
          const reached = target.closest('button, a, input, textarea, iframe, [role=tab], [role=radio], [role=switch]');
          target.dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
          resolve(reached && reached !== first ? (reached.ariaLabel ?? reached.tagName) : null);
        }, 150);
      first.addEventListener('click', tapAgain, { once: true });
    });
  });
  await control.click();
  return page.evaluate(() => window.secondTap);
}
