import type { Page } from 'playwright-core';

/** Runs in the browser. Returns a description of each fault. */
function inspectPages(): string[] {
  const TOLERANCE_PX = 1;
  const faults: string[] = [];
  document.querySelectorAll('.page').forEach((page, pageIndex) => {
    const prefix = `page ${pageIndex + 1}:`;

    for (const box of page.querySelectorAll('main, section')) {
      const excessPx = box.scrollHeight - box.clientHeight;
      if (excessPx > TOLERANCE_PX) {
        faults.push(
          `${prefix} <${box.localName}> is ${excessPx} px too short for "${box.textContent!.slice(0, 40)}"`,
        );
      }
    }

    const [main, footer] = [...page.querySelectorAll('main, footer')].map((box) =>
      box.getBoundingClientRect(),
    );
    if (main.bottom > footer.top + TOLERANCE_PX)
      faults.push(`${prefix} the footer covers the content`);

    const walker = document.createTreeWalker(page, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      range.selectNodeContents(node);
      const text = range.getBoundingClientRect();
      const container = node.parentElement!.closest('svg, td, th, .columns > div, section')!;
      const bounds = container.getBoundingClientRect();
      // The space at which a note wraps hangs past the end of its line.
      const allowancePx = node.parentElement!.matches('.note') ? 4 : TOLERANCE_PX;
      if (
        text.width > 0 &&
        (text.left < bounds.left - allowancePx || text.right > bounds.right + allowancePx)
      ) {
        faults.push(
          `${prefix} "${node.textContent!.slice(0, 40)}" is wider than its <${container.localName}>`,
        );
      }
    }

    for (const svg of page.querySelectorAll('svg')) {
      const { width, height } = svg.viewBox.baseVal;
      for (const path of svg.querySelectorAll<SVGPathElement>('path:not(.trace)')) {
        const box = path.getBBox();
        if (Math.min(box.x, box.y, width - box.x - box.width, height - box.y - box.height) < -0.1) {
          faults.push(`${prefix} path "${path.getAttribute('class')}" leaves its drawing`);
        }
      }
      const labels = [...svg.querySelectorAll('text')].map((label) => ({
        text: label.textContent,
        box: label.getBoundingClientRect(),
      }));
      labels.forEach((first, index) => {
        for (const second of labels.slice(index + 1)) {
          const overlapX =
            Math.min(first.box.right, second.box.right) - Math.max(first.box.left, second.box.left);
          const overlapY =
            Math.min(first.box.bottom, second.box.bottom) - Math.max(first.box.top, second.box.top);
          if (overlapX > 0 && overlapY > first.box.height / 2) {
            faults.push(`${prefix} labels "${first.text}" and "${second.text}" overlap`);
          }
        }
      });
    }

    const leak = page.innerHTML.match(
      /NaN|undefined|Infinity|{{|\b(report|ecgReport|measures)\.[a-z]\w+/,
    );
    if (leak) faults.push(`${prefix} contains "${leak[0]}"`);
  });
  return faults;
}

/** Lays out a report in Chromium and lists what is clipped, overflows, overlaps or is unformatted. */
export async function findLayoutFaults(page: Page, html: string): Promise<string[]> {
  await page.emulateMedia({ media: 'print' });
  await page.setContent(html);
  await page.evaluate('document.fonts.ready');
  return page.evaluate(inspectPages);
}
