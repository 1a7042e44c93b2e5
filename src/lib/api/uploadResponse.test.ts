import { readUploadResponse } from './uploadResponse';

it.each([
  [409, '{"code":"STORAGE_FULL"}', 'STORAGE_FULL'],
  [413, '<html>Request Entity Too Large</html>', 'TOO_LARGE'],
  [502, '<html>Bad Gateway</html>', 'UNAVAILABLE'],
])('rejects status %i with body %s as %s', async (status, body, code) => {
  await expect(readUploadResponse(Promise.resolve({ status, body }))).rejects.toMatchObject({
    code,
  });
});

it('rejects a failed transfer as NETWORK', async () => {
  const upload = Promise.reject(new Error('Connection reset'));

  await expect(readUploadResponse(upload)).rejects.toMatchObject({ code: 'NETWORK' });
});
