import { markup } from './markup';
import { createBlockSection, keepOnOnePage, paginateSections, SECTION_GAP_PT } from './pagination';

function createRow(text, heightPt) {
  return { heightPt, render: () => markup`${text}` };
}

function createTable(rows, minStartHeightPt = 30) {
  return {
    rows,
    frameHeightPt: 10,
    renderFrame: (pageRows) => markup`[${pageRows}]`,
    minStartHeightPt,
  };
}

function listPageTexts(sections) {
  return paginateSections(sections, 100).map((blocks) =>
    blocks.map((block) => block.render()).join(''),
  );
}

test('a table repeats its frame on each page', () => {
  expect(listPageTexts([createTable([...'abcdefg'].map((text) => createRow(text, 30)))])).toEqual([
    '[abc]',
    '[def]',
    '[g]',
  ]);
});

test('blocks that fill a page exactly add no page', () => {
  const blocks = [createRow('a', 50), createRow('b', 50 - SECTION_GAP_PT)];

  expect(listPageTexts(blocks.map(createBlockSection))).toEqual(['ab']);
});

test('a table starts on the next page when too little of it would fit', () => {
  const table = createTable([createRow('b', 20), createRow('c', 20)], 40);

  expect(listPageTexts([createBlockSection(createRow('a', 50)), table])).toEqual(['a', '[bc]']);
});

test('a tall first row that cannot split starts on the next page', () => {
  const table = createTable([createRow('b', 80)], 20);

  expect(listPageTexts([createBlockSection(createRow('a', 50)), table])).toEqual(['a', '[b]']);
});

test('a table that is kept on one page leaves no single row behind', () => {
  const table = keepOnOnePage(createTable([...'bcd'].map((text) => createRow(text, 30))), 100);

  expect(listPageTexts([createBlockSection(createRow('a', 10)), table])).toEqual(['a', '[bcd]']);
});

test('a table without rows is left out', () => {
  expect(listPageTexts([createTable([])])).toEqual([]);
});

test('a row that is taller than a page continues on the next', () => {
  const splitRow = (availablePt) => [
    createRow('start', availablePt),
    createRow('end', 150 - availablePt),
  ];

  expect(listPageTexts([createTable([{ ...createRow('whole', 150), split: splitRow }])])).toEqual([
    '[start]',
    '[end]',
  ]);
});
