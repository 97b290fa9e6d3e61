/** On a phone, text takes the layout's direction and `left` and `right` mirror with it. */
const NATIVE_TEXT_DIRECTION_CSS = `
  [dir='auto'] { direction: inherit }
  body .text-left { text-align: start }
  body .text-right { text-align: end }
`;

export function installPreviewStyles(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = NATIVE_TEXT_DIRECTION_CSS;
  document.head.append(styleElement);
}
