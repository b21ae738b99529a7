/** Gives Node the parts of React Native's networking that file transfers depend on. */
import { File } from 'expo-file-system';
import { z } from 'zod';

import { httpClient } from '@/lib/api/client';

const filePartSchema = z.object({ uri: z.string(), name: z.string(), type: z.string() });

/** Like React Native, reads a part from its own `uri` and percent-encodes its name. */
class NativeFormData extends FormData {
  override append(field: string, value: string | Blob): void {
    if (typeof value === 'string') return super.append(field, value);
    const { uri, name, type } = filePartSchema.parse({ ...value });
    const content = new Blob([new Uint8Array(new File(uri).bytesSync())], { type });
    super.append(field, content, encodeURIComponent(name));
  }
}

class NativeFileReader {
  result = '';
  onload?: () => void;

  async readAsText(blob: Blob): Promise<void> {
    this.result = await blob.text();
    this.onload?.();
  }

  async readAsDataURL(blob: Blob): Promise<void> {
    const content = Buffer.from(await blob.arrayBuffer()).toString('base64');
    this.result = `data:application/octet-stream;base64,${content}`;
    this.onload?.();
  }
}

/** axios's Node adapter has no `blob` response type. */
function emulateBlobResponses(): void {
  httpClient.interceptors.request.use((config) => {
    if (config.responseType !== 'blob') return config;
    return {
      ...config,
      responseType: 'arraybuffer',
      transformResponse(body: Uint8Array<ArrayBuffer>) {
        this.responseType = 'blob';
        return new Blob([body]);
      },
    };
  });
}

export function emulateNativeTransfers(): void {
  Object.assign(globalThis, { FormData: NativeFormData, FileReader: NativeFileReader });
  emulateBlobResponses();
}
