import { extractJbig2Stream } from './jbig2';
import { decodeImage, encodeJpeg } from '../raster-image';

import type { Size } from '../geometry';

/** The long side of A4 at 300 dpi. */
const MAX_IMAGE_SIDE = 3508;
/** QR codes and seals stay lossless. Deflating a larger image, such as a scan, is slow. */
const MAX_LOSSLESS_PIXELS = 500_000;

export interface EmbeddedImage {
  reference: PDFKit.PDFKitReference;
  hadAlpha: boolean;
}

function writeImageObject(
  pdf: PDFKit.PDFDocument,
  { width, height, data }: Size & { data: Uint8Array },
  encoding: Record<string, string | number>,
): PDFKit.PDFKitReference {
  const reference = pdf.ref({
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ...encoding,
  });
  reference.end(data);
  return reference;
}

export async function embedImage(
  pdf: PDFKit.PDFDocument,
  bytes: Uint8Array,
): Promise<EmbeddedImage> {
  const jbig2Stream = extractJbig2Stream(bytes);
  if (jbig2Stream) {
    const encoding = { ColorSpace: 'DeviceGray', BitsPerComponent: 1, Filter: 'JBIG2Decode' };
    return { reference: writeImageObject(pdf, jbig2Stream, encoding), hadAlpha: false };
  }

  const { hadAlpha, ...image } = await decodeImage(bytes, { maxSide: MAX_IMAGE_SIDE });
  const rgb = { ColorSpace: 'DeviceRGB', BitsPerComponent: 8 };
  if (image.width * image.height <= MAX_LOSSLESS_PIXELS) {
    return { reference: writeImageObject(pdf, image, rgb), hadAlpha };
  }
  const jpeg = { ...image, data: await encodeJpeg(image) };
  return { reference: writeImageObject(pdf, jpeg, { ...rgb, Filter: 'DCTDecode' }), hadAlpha };
}
