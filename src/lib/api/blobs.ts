/** React Native's Blob has no `text` or `bytes` method; only FileReader reads it. */
function readBlob(blob: Blob, method: 'readAsText' | 'readAsDataURL'): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader[method](blob);
  });
}

export function readBlobAsText(blob: Blob): Promise<string> {
  return readBlob(blob, 'readAsText');
}

export async function readBlobAsBase64(blob: Blob): Promise<string> {
  const dataUrl = await readBlob(blob, 'readAsDataURL');
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
