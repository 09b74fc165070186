import { PDFiumLibrary } from '@hyzyla/pdfium';

import { scanCodes } from './scan-codes';

const DOTS_AN_INCH = 200;

const pdfium = await PDFiumLibrary.init();

/** A PDF as software that is not ours reads it: its text, and the codes on its first page. */
export async function readPdf(bytes: Uint8Array) {
  const document = await pdfium.loadDocument(bytes);
  const pages = [...document.pages()].map((page) => page.getText().replace(/\s+/g, ' '));
  const picture = await document.getPage(0).render({ scale: DOTS_AN_INCH / 72, render: 'bitmap' });
  document.destroy();
  const codes = (await scanCodes(picture)).map(({ format, text, position }) => ({
    format,
    text,
    widthMm: Math.round(((position.topRight.x - position.topLeft.x) * 25.4) / DOTS_AN_INCH),
  }));
  return { pages, text: pages.join(' '), codes };
}
