import { PDFDocument, PDFHexString } from 'pdf-lib';

/** A PDF with these pages. A locked one has the encryption entry that asks for a password. */
export async function pdfOf(pages: string[], { locked = false } = {}) {
  const pdf = await PDFDocument.create();
  for (const text of pages)
    pdf.addPage().drawText(text, { x: 20, y: 800, size: 9, lineHeight: 11 });
  if (locked) {
    const key = PDFHexString.of('ab'.repeat(32));
    pdf.context.trailerInfo.Encrypt = pdf.context.obj({
      Filter: 'Standard',
      V: 1,
      R: 2,
      O: key,
      U: key,
      P: -4,
    });
  }
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

export const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);
