import type { DatasetServer } from '../../test/datasetServer';
import type { PreviewApp } from '../support/PreviewApp';

export type StateContext = { server: DatasetServer; expectedErrors: RegExp[] };

/** Launches the app and brings it into one state, waiting until that state shows. */
export type OpenState = (app: PreviewApp, context: StateContext) => Promise<void>;

export type States = Record<string, OpenState>;
