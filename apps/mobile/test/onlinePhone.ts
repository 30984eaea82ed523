import type { DatasetChanges } from '../src/sync/apiTypes';
import { startDatasetServer, type DatasetServer } from './datasetServer';
import { createFakeServices } from './fakeServices';

const servers: DatasetServer[] = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

/** A phone on mobile data, so that no check runs at launch, and a server that holds `releases`. */
export async function createOnlinePhone(...releases: DatasetChanges[]) {
  const server = await startDatasetServer();
  servers.push(server);
  for (const release of releases) server.publish(release);
  const services = { ...createFakeServices(), apiUrl: server.url };
  services.network.getState.mockResolvedValue({ isOnline: true, isWifi: false });
  return { server, services };
}
