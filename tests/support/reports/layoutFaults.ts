import type { Page } from 'playwright-core';

const TOLERANCE_PX = 1;

// Each check is serialized and runs in the browser, so it can use nothing but its parameters.

function findClippedBlocks(page: Element, tolerancePx: number): string[] {
  return [...page.querySelectorAll('main, section')].flatMap((box) => {
    const excessPx = box.scrollHeight - box.clientHeight;
    if (excessPx <= tolerancePx) return [];
    return `<${box.localName}> is ${excessPx} px too short for "${box.textContent!.slice(0, 40)}"`;
  });
}

function findFooterOverlap(page: Element, tolerancePx: number): string[] {
  const main = page.querySelector('main')!.getBoundingClientRect();
  const footer = page.querySelector('footer')!.getBoundingClientRect();
  return main.bottom > footer.top + tolerancePx ? ['the footer covers the content'] : [];
}

function findOverflowingText(page: Element, tolerancePx: number): string[] {
  // The space at which a note wraps extends past the end of its line.
  const NOTE_TOLERANCE_PX = 4;
  const faults: string[] = [];
  const walker = document.createTreeWalker(page, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    range.selectNodeContents(node);
    const text = range.getBoundingClientRect();
    const container = node.parentElement!.closest('svg, td, th, .columns > div, section')!;
    const bounds = container.getBoundingClientRect();
    const excessPx = Math.max(bounds.left - text.left, text.right - bounds.right);
    const maxExcessPx = node.parentElement!.matches('.note') ? NOTE_TOLERANCE_PX : tolerancePx;
    if (text.width > 0 && excessPx > maxExcessPx) {
      faults.push(`"${node.textContent!.slice(0, 40)}" is wider than its <${container.localName}>`);
    }
  }
  return faults;
}

function findOverflowingPaths(page: Element): string[] {
  const VIEW_BOX_TOLERANCE = 0.1;
  return [...page.querySelectorAll<SVGPathElement>('path:not(.trace)')]
    .filter((path) => {
      const viewBox = path.ownerSVGElement!.viewBox.baseVal;
      const { x, y, width, height } = path.getBBox();
      const excess = Math.max(-x, -y, x + width - viewBox.width, y + height - viewBox.height);
      return excess > VIEW_BOX_TOLERANCE;
    })
    .map((path) => `path "${path.getAttribute('class')}" leaves its drawing`);
}

function findOverlappingLabels(page: Element): string[] {
  function areOverlapping(first: DOMRect, second: DOMRect) {
    const overlapX = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const overlapY = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return overlapX > 0 && overlapY > first.height / 2;
  }

  return [...page.querySelectorAll('svg')].flatMap((svg) => {
    const labels = [...svg.querySelectorAll('text')].map((label) => ({
      text: label.textContent,
      box: label.getBoundingClientRect(),
    }));
    return labels.flatMap((first, index) =>
      labels
        .slice(index + 1)
        .filter((second) => areOverlapping(first.box, second.box))
        .map((second) => `labels "${first.text}" and "${second.text}" overlap`),
    );
  });
}

function findUnformattedValues(page: Element): string[] {
  const match = page.innerHTML.match(
    /NaN|undefined|Infinity|{{|\b(report|ecgReport|measures)\.[a-z]\w+/,
  );
  return match ? [`contains "${match[0]}"`] : [];
}

const PAGE_CHECKS = [
  findClippedBlocks,
  findFooterOverlap,
  findOverflowingText,
  findOverflowingPaths,
  findOverlappingLabels,
  findUnformattedValues,
];

/** Lays out a report in Chromium and lists what is clipped, overflows, overlaps or is unformatted. */
export async function findLayoutFaults(browserPage: Page, html: string): Promise<string[]> {
  await browserPage.emulateMedia({ media: 'print' });
  await browserPage.setContent(html);
  await browserPage.evaluate('document.fonts.ready');
  const faults: string[] = [];
  for (const [pageIndex, page] of (await browserPage.$$('.page')).entries()) {
    const results = await Promise.all(
      PAGE_CHECKS.map((check) => page.evaluate(check, TOLERANCE_PX)),
    );
    faults.push(...results.flat().map((fault) => `page ${pageIndex + 1}: ${fault}`));
  }
  return faults;
}
