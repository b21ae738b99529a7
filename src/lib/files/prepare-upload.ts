import { compressImage } from '@/lib/files/compress-image';
import { deleteFile } from '@/lib/files/device-files';
import { FileError, MEGABYTE, isImageType, type LocalFile } from '@/lib/files/local-file';

const MAX_UPLOAD_MEGABYTES = 20;
export const UPLOAD_FORMATS_HINT = `PDF, JPG or PNG, up to ${MAX_UPLOAD_MEGABYTES} MB`;
export const PDF_TYPE = 'application/pdf';

/** Some file providers and browsers report no MIME type, most often for HEIC. */
const IMAGE_NAME_PATTERN = /\.(jpe?g|png|hei[cf])$/i;
const HEIC_NAME_PATTERN = /\.hei[cf]$/i;
const PDF_NAME_PATTERN = /\.pdf$/i;

async function prepareImage(file: LocalFile): Promise<LocalFile> {
  try {
    return await compressImage(file);
  } catch (cause) {
    // Most browsers and older Android phones have no HEIC decoder. The server has one.
    if (HEIC_NAME_PATTERN.test(file.name)) return { ...file, type: 'image/heic' };
    throw new FileError('This file is damaged or isn’t really an image. Choose another.', {
      cause,
    });
  }
}

/** Compresses an image, and refuses what the server would refuse before any byte is sent. */
export async function prepareUpload(file: LocalFile): Promise<LocalFile> {
  if (file.size === 0) throw new FileError('This file is empty.');
  const isImage = isImageType(file.type) || IMAGE_NAME_PATTERN.test(file.name);
  const isPdf = file.type === PDF_TYPE || PDF_NAME_PATTERN.test(file.name);
  if (!isImage && !isPdf) throw new FileError('Choose a PDF, JPG or PNG file.');

  const upload = isImage ? await prepareImage(file) : { ...file, type: PDF_TYPE };
  // The picker's full-size copy still has its location metadata.
  if (upload.uri !== file.uri) deleteFile(file.uri);
  if (upload.size > MAX_UPLOAD_MEGABYTES * MEGABYTE) {
    throw new FileError(`File exceeds ${MAX_UPLOAD_MEGABYTES} MB.`);
  }
  return upload;
}
