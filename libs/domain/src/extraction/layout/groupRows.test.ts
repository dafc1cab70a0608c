import { buildLines } from '../../../../../test/documents';
import type { LineFrame } from '../extraction';
import { groupRows } from './groupRows';

const ROWS = ['shoes|84.00', 'socks|16.50', 'laces|12.00', 'total|112.50'];
const EXPECTED_TEXTS = ['shoes 84.00', 'socks 16.50', 'laces 12.00', 'total 112.50'];

function groupTransformedRows(transformFrame: (frame: LineFrame) => LineFrame) {
  const lines = buildLines(ROWS).map(({ text, frame }) => ({
    text,
    frame: transformFrame(frame!),
  }));
  return groupRows(lines).map((row) => row.foldedText);
}

it('joins boxes by position, whatever their order', () => {
  const rows = groupRows(buildLines(ROWS).reverse());

  expect(rows.map((row) => row.foldedText)).toEqual(EXPECTED_TEXTS);
});

it('joins the boxes of a skewed photo', () => {
  const texts = groupTransformedRows((frame) => ({ ...frame, top: frame.top + frame.left * 0.04 }));

  expect(texts).toEqual(EXPECTED_TEXTS);
});

it('joins the boxes of a sideways photo', () => {
  const texts = groupTransformedRows(({ left, top, width, height }) => ({
    left: 500 - top,
    top: left,
    width: height,
    height: width * 2,
  }));

  expect(texts).toEqual(EXPECTED_TEXTS);
});

it('splits a line without a frame at its column gaps', () => {
  const [row] = groupRows([{ text: 'Amount due      12.00', frame: null }]);

  expect(row?.cells.map((cell) => cell.text)).toEqual(['Amount due', '12.00']);
});
