const base64Of = (latin1: string) => Buffer.from(latin1, 'latin1').toString('base64');

/** The beginnings of files, in base64: as much as it takes to tell their types. */
export const UPLOADS = {
  jpeg: base64Of('\xff\xd8\xff\xe0\0\x10JFIF\0\x01\x01\0\0\x01\0\x01\0\0\xff\xd9'),
  png: base64Of(`\x89PNG\r\n\x1a\n\0\0\0\rIHDR${'\0'.repeat(17)}\0\0\0\0IDAT\0\0\0\0`),
  pdf: base64Of('%PDF-1.4\n%%EOF\n'),
  html: base64Of('<!doctype html><title>comprovante.pdf</title>'),
};

export function jpegOfSize(bytes: number) {
  return Buffer.concat([Buffer.from(UPLOADS.jpeg, 'base64')], bytes).toString('base64');
}
