/**
 * On a phone, `left` and `right` mirror with the layout, and text without a `writingDirection`
 * takes the direction of its first letter.
 */
const NATIVE_TEXT_DIRECTION_CSS = `
  .text-left[style*='direction: rtl'] { text-align: right }
  .text-right[style*='direction: rtl'] { text-align: left }
`;

export function installPreviewStyles(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = NATIVE_TEXT_DIRECTION_CSS;
  document.head.append(styleElement);
}
