import { withTimeout } from '../async/withTimeout';
import { resolveArea } from './resolveArea';
import type { AreaResolution, ResolveAreaServices } from './resolveArea';
import type { Position, PositionProvider } from './types';

export type LocateResult =
  { status: 'denied' | 'blocked' | 'noFix' } | (AreaResolution & { position: Position });

export type LocateServices = ResolveAreaServices & { position: PositionProvider };

/** Without a network, GPS needs about half a minute for its first fix. */
const POSITION_TIMEOUT_MS = 30_000;

/**
 * Asks for permission, gets a position and resolves its area. Rejects only when the database cannot
 * be read. Once `signal` has aborted, no position or geocoder request starts, a pending one is no
 * longer awaited, and the caller must ignore the result.
 */
export async function locateUser(
  services: LocateServices,
  signal?: AbortSignal,
): Promise<LocateResult> {
  const permission = await services.position.requestPermission().catch(() => 'denied' as const);
  if (permission !== 'granted') return { status: permission };

  const position = await getPosition(services.position, signal);
  if (!position) return { status: 'noFix' };
  return { ...(await resolveArea(services, position, signal)), position };
}

async function getPosition(
  provider: PositionProvider,
  signal?: AbortSignal,
): Promise<Position | null> {
  if (signal?.aborted) return null;
  try {
    const position = await withTimeout(provider.getPosition(), POSITION_TIMEOUT_MS, signal);
    const isValid = Math.abs(position.latitude) <= 90 && Math.abs(position.longitude) <= 180;
    return isValid ? position : null;
  } catch {
    return null;
  }
}
