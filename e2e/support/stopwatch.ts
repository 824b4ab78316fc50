import type { Page } from '@playwright/test';

/** The result of an action: a visible element that matches `selector` and contains `text`. */
export interface ExpectedResult {
  selector: string;
  text?: string;
  /** The result also requires that no visible element matches this. */
  absentSelector?: string;
}

type TimedWindow = Window & { elapsedMs?: Promise<number> };

/**
 * Runs in the page. Times from the next click or input, or with `isLaunch` from
 * the end of the bundle's download, to the frame that shows the result.
 */
function startStopwatch({
  selector,
  text = '',
  absentSelector,
  isLaunch,
}: ExpectedResult & { isLaunch: boolean }): void {
  const timeoutMs = 30_000;
  let actionTime: number | undefined;
  for (const type of ['click', 'input']) {
    window.addEventListener(type, event => (actionTime ??= event.timeStamp), {
      capture: true,
      once: true,
    });
  }
  const getStartTime = () =>
    isLaunch
      ? (
          performance.getEntriesByType(
            'resource',
          ) as PerformanceResourceTiming[]
        ).find(entry => entry.initiatorType === 'script')?.responseEnd
      : actionTime;
  const listVisible = (query: string) =>
    [...document.querySelectorAll(query)].filter(element =>
      element.checkVisibility(),
    );
  const isShown = () =>
    listVisible(selector).some(element =>
      element.textContent?.includes(text),
    ) && !(absentSelector && listVisible(absentSelector).length > 0);

  (window as TimedWindow).elapsedMs = new Promise((resolve, reject) => {
    setTimeout(
      () =>
        reject(new Error(`${selector} was not shown within ${timeoutMs} ms.`)),
      timeoutMs,
    );
    requestAnimationFrame(function checkFrame() {
      const startTime = getStartTime();
      if (startTime !== undefined && isShown()) {
        // A task that is queued during a frame runs after its layout and paint.
        setTimeout(() => resolve(performance.now() - startTime));
      } else {
        requestAnimationFrame(checkFrame);
      }
    });
  });
}

/** Collects timings that are taken inside `page`, and prints their medians. */
export class Stopwatch {
  private readonly samplesByLabel = new Map<string, number[]>();

  constructor(private readonly page: Page) {}

  async measure(
    label: string,
    action: () => Promise<unknown>,
    result: ExpectedResult,
  ): Promise<void> {
    await this.page.evaluate(startStopwatch, { ...result, isLaunch: false });
    await action();
    await this.recordSample(label);
  }

  async measureLaunch(label: string, result: ExpectedResult): Promise<void> {
    const script = await this.page.addInitScript(startStopwatch, {
      ...result,
      isLaunch: true,
    });
    await this.page.goto('/');
    await this.recordSample(label);
    await script.dispose();
  }

  printMedians(): void {
    for (const [label, samples] of this.samplesByLabel) {
      const sorted = samples
        .map(Math.round)
        .sort((first, second) => first - second);
      const median = String(sorted[Math.floor(sorted.length / 2)]);
      console.log(
        `${label.padEnd(56)}${median.padStart(6)} ms  (${
          sorted[0]
        } to ${sorted.at(-1)})`,
      );
    }
  }

  private async recordSample(label: string): Promise<void> {
    const elapsedMs = await this.page.evaluate(
      () => (window as TimedWindow).elapsedMs!,
    );
    this.samplesByLabel.set(label, [
      ...(this.samplesByLabel.get(label) ?? []),
      elapsedMs,
    ]);
  }
}
