import { SERVER_BUILD, updateBuild } from '../web/support/builds';

/** Builds once, since simulation files run in parallel and share the output directory. */
export default function buildServer(): Promise<void> {
  return updateBuild(SERVER_BUILD);
}
