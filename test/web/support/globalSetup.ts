import { PREVIEW_BUILD, SERVER_BUILD, updateBuild } from './builds';
import { writeContactSheets } from './contactSheets';
import { startApiServer, startPreviewServer } from './servers';

/** Starts both servers, passes their addresses to the workers, and returns the teardown. */
export default async function startServers(): Promise<() => Promise<void>> {
  const startedAtMs = Date.now();
  await Promise.all([updateBuild(PREVIEW_BUILD), updateBuild(SERVER_BUILD)]);
  const apiServer = await startApiServer();
  const previewServer = await startPreviewServer();
  process.env.KINYARD_API_URL = apiServer.url;
  process.env.KINYARD_PREVIEW_URL = previewServer.url;

  return async () => {
    await Promise.all([apiServer.stop(), previewServer.stop()]);
    await writeContactSheets(startedAtMs);
  };
}
