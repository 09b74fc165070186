/** Not an error page under a PDF's media type, nor a file that was cut short. */
export function isWholePdf(bytes: Uint8Array): boolean {
  const start = Buffer.from(bytes.subarray(0, 5));
  const end = Buffer.from(bytes.subarray(-1024));
  return start.includes('%PDF-') && end.includes('%%EOF');
}
