import { manifestSchema, type EditionFile, type Manifest } from '@avregs/edition/format';
import build from '@bundled/build.json';

import type { LocalFile } from '../device/localFile';
import { sha256OfBytes } from '../device/sha256';
import { downloadFile } from './downloadFile';
import { UpdateFault } from './updateFault';

const STALL_MS = 15_000;
const THIS_DEVICE = ['localhost', '127.0.0.1'];

export const hasBackend = build.backendUrl !== undefined;

function addressOf(path: string): string {
  const url = new URL(path, new URL(build.backendUrl ?? '', globalThis.location?.href));
  if (url.protocol !== 'https:' && !__DEV__ && !THIS_DEVICE.includes(url.hostname)) {
    throw new UpdateFault('insecure', 'The update server does not use HTTPS, so it was not asked.');
  }
  return url.href;
}

/** Stops a request that is silent for too long. One that is slow but moving may take its time. */
function watchForStall() {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let fault: UpdateFault | undefined;
  const stop = (cause: UpdateFault) => {
    fault ??= cause;
    controller.abort();
  };
  const rest = () => clearTimeout(timer);
  const restart = () => {
    rest();
    const stalled = () => stop(new UpdateFault('stalled', 'The update server stopped answering.'));
    timer = setTimeout(stalled, STALL_MS);
  };
  const explain = (error: unknown, otherwise: UpdateFault) =>
    error instanceof UpdateFault ? error : (fault ?? otherwise);
  restart();
  return { signal: controller.signal, restart, rest, stop, explain };
}

function parseManifest(text: string): Manifest {
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch {
    throw new UpdateFault('garbled', 'The update server’s answer could not be read.');
  }
}

export async function fetchManifest(): Promise<Manifest> {
  const watch = watchForStall();
  try {
    const response = await fetch(addressOf('manifest'), {
      signal: watch.signal,
      cache: 'no-cache',
    });
    if (!response.ok) {
      throw new UpdateFault('server', 'The update server is not working at the moment.');
    }
    watch.restart();
    return parseManifest(await response.text());
  } catch (error) {
    throw watch.explain(error, new UpdateFault('offline', 'No connection to the update server.'));
  } finally {
    watch.rest();
  }
}

/** Gives the file only if it is exactly the one that the manifest describes. */
export async function fetchEditionFile(
  { url, size, sha256 }: EditionFile,
  onProgress: (fraction: number) => void,
): Promise<LocalFile> {
  const damaged = new UpdateFault('damaged', 'The download arrived damaged.');
  const watch = watchForStall();
  try {
    return await downloadFile(addressOf(url), {
      signal: watch.signal,
      onBytes(received) {
        if (received > size) return watch.stop(damaged);
        watch.restart();
        onProgress(received / size);
      },
      async verify(bytes) {
        watch.rest();
        if (bytes.length !== size || (await sha256OfBytes(bytes)) !== sha256) throw damaged;
      },
    });
  } catch (error) {
    throw watch.explain(error, new UpdateFault('server', 'The download did not finish.'));
  } finally {
    watch.rest();
  }
}
