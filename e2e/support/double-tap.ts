/**
 * Taps a control twice on the same spot, whatever is there the second time. The taps carry their
 * own times, so the app sees this gap however slowly the test runs.
 */
export async function tapTwice(control, gapMs = 200) {
  const page = control.page();
  await control.click({ trial: true });
  const box = await control.boundingBox();
  const spot = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const input = await page.context().newCDPSession(page);
  const tapAt = (ms) =>
    ['mousePressed', 'mouseReleased'].map((type) =>
      input.send('Input.dispatchMouseEvent', {
        type,
        ...spot,
        button: 'left',
        clickCount: 1,
        timestamp: ms / 1000,
      }),
    );
  const start = Date.now();
  const first = tapAt(start);
  await new Promise((resolve) => setTimeout(resolve, gapMs));
  await Promise.all([...first, ...tapAt(start + gapMs)]);
  await input.detach();
}
