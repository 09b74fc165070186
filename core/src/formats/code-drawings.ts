import { encode } from 'uqr';

import { barsFromLine } from './payment-code';

/** A code's dark parts as one SVG path, for a screen or a PDF. Its unit is the thinnest stroke. */
export interface CodeDrawing {
  path: string;
  /** With the clear margin that readers need. */
  width: number;
  height: number;
}

/** Interleaved 2 of 5: each digit's five widths. Banks want the wide three times the narrow. */
const DIGIT_WIDTHS = '11331 31113 13113 33111 11313 31311 13311 11133 31131 13131'.split(' ');
const START_WIDTHS = '1111';
const STOP_WIDTHS = '311';

// With narrow bars of 0.254 mm, the code is 103 × 13 mm and has 5 mm clear on each side.
const BARS_HEIGHT = 51;
const BARS_MARGIN = 20;
const QR_MARGIN = 4;

function rectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** The first digit of a pair is in the bars, and the second in the spaces between them. */
function interleave(pair: string): string {
  const [bars = '', spaces = ''] = Array.from(pair, (digit) => DIGIT_WIDTHS[Number(digit)]);
  return Array.from(bars, (bar, place) => bar + spaces.charAt(place)).join('');
}

export function barcodeDrawing(line: string): CodeDrawing {
  const widths = START_WIDTHS + barsFromLine(line).replace(/\d\d/g, interleave) + STOP_WIDTHS;
  let path = '';
  let x = BARS_MARGIN;
  Array.from(widths, Number).forEach((width, place) => {
    if (place % 2 === 0) path += rectangle(x, 0, width, BARS_HEIGHT);
    x += width;
  });
  return { path, width: x + BARS_MARGIN, height: BARS_HEIGHT };
}

export function qrDrawing(text: string): CodeDrawing {
  const { data, size } = encode(text, { ecc: 'M', border: QR_MARGIN });
  const runs = data.flatMap((row, y) =>
    Array.from(row.map(Number).join('').matchAll(/1+/g), (run) =>
      rectangle(run.index, y, run[0].length, 1),
    ),
  );
  return { path: runs.join(''), width: size, height: size };
}
