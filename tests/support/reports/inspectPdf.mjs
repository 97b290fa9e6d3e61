// Reads a PDF from stdin and writes its text and path sizes as JSON. It is a separate process
// because pdf.js loads itself by dynamic import, which Jest's CommonJS sandbox lacks.
import { buffer } from 'node:stream/consumers';

import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';

const MM_PER_PT = 25.4 / 72;

const { OPS, Util } = await getResolvedPDFJS();

async function measurePage(page) {
  const { fnArray: operators, argsArray: operands } = await page.getOperatorList();
  const savedMatrices = [];
  let matrix = [1, 0, 0, 1, 0, 0];
  const sizes = [];
  operators.forEach((operator, index) => {
    if (operator === OPS.save) savedMatrices.push(matrix);
    if (operator === OPS.restore) matrix = savedMatrices.pop();
    if (operator === OPS.transform) matrix = Util.transform(matrix, operands[index]);
    if (operator === OPS.constructPath) {
      const [minX, minY, maxX, maxY] = operands[index][2];
      sizes.push({
        widthMm: Math.abs((maxX - minX) * matrix[0]) * MM_PER_PT,
        heightMm: Math.abs((maxY - minY) * matrix[3]) * MM_PER_PT,
      });
    }
  });
  const [, , widthPt, heightPt] = page.view;
  return {
    widthPt,
    heightPt,
    paths: sizes,
    imageCount: operators.filter((operator) => operator === OPS.paintImageXObject).length,
  };
}

const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  const text = items.map(({ str, hasEOL }) => str + (hasEOL ? ' ' : '')).join('');
  pages.push({ text: text.replace(/\s+/g, ' ') });
}
const { info: metadata } = await pdf.getMetadata();
const firstPage = await measurePage(await pdf.getPage(1));
process.stdout.write(JSON.stringify({ pages, firstPage, metadata }));
