import { summarise } from '../../scripts/bench/timing';

export async function slowCpu(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', {
    rate: Number(process.env.CPU_SLOWDOWN ?? 4),
  });
}

/**
 * Milliseconds from the last tap or key of `act` until the frame after `isDone(argument)` holds.
 * The clock and `isDone` run in the page, so Playwright's own delays are not counted.
 */
export async function timeInPage(page, act, isDone, argument = null) {
  await page.evaluate(`{
    let start;
    for (const type of ['pointerup', 'keydown']) {
      addEventListener(type, (event) => (start = event.timeStamp), { capture: true });
    }
    window.elapsed = new Promise((resolve) => {
      const check = () => start !== undefined && (${isDone})(${JSON.stringify(argument)})
        ? setTimeout(() => resolve(performance.now() - start))
        : requestAnimationFrame(check);
      check();
    });
    undefined;
  }`);
  await act();
  return page.evaluate('window.elapsed');
}

export function report(name, milliseconds) {
  const { count, mean, p95 } = summarise(name, milliseconds);
  console.log(`| ${name} | ${count} | ${mean} | ${p95} |`);
}
