import { randomUUID } from 'node:crypto';

import type { TestUser } from './test-user.ts';

export function addAlbumItem(
  user: TestUser,
  spaceId: string,
  mediaId: string,
  fields: object = {},
) {
  return user.sendRequest('POST', `/spaces/${spaceId}/album/items`, {
    id: randomUUID(),
    mediaId,
    ...fields,
  });
}

export function sendAlbumRequest(
  user: TestUser,
  spaceId: string,
  action: 'delete' | 'restore' | 'erase',
  itemId: string,
) {
  const albumUrl = `/spaces/${spaceId}/album`;
  if (action === 'restore')
    return user.sendRequest('POST', `${albumUrl}/deleted-items/${itemId}/restore`);
  return user.sendRequest(
    'DELETE',
    `${albumUrl}/${action === 'delete' ? 'items' : 'deleted-items'}/${itemId}`,
  );
}
