import type { ThesisItem } from '@/lib/api/generated/api.schemas';
import { toUploadPart } from '@/lib/files/device-files';

import { createDeviceFile } from './files/sample-files';
import { createApiClient, type TestCollege } from './test-server';

async function postFile(
  college: TestCollege,
  path: string,
  body: FormData,
  file = createDeviceFile(),
) {
  const api = await createApiClient(college.resident);
  body.append('file', await toUploadPart(file));
  return (await api.post<ThesisItem>(path, body)).data;
}

/** Creates a synopsis of `college.resident`, titled "Drains after hernia repair". */
export function createTestThesisItem(college: TestCollege, file = createDeviceFile()) {
  const body = new FormData();
  body.append('category', 'synopsis');
  body.append('title', 'Drains after hernia repair');
  return postFile(college, '/thesis-items', body, file);
}

export function createTestThesisVersion(college: TestCollege, item: ThesisItem) {
  return postFile(college, `/thesis-items/${item.id}/versions`, new FormData());
}
