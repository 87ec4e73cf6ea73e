import axios from 'axios';
import type {InternalAxiosRequestConfig} from 'axios';
import type {SyncTable} from '../../src/types/api';
import {loopbackTransport} from '../fakes/loopbackTransport';
import type {ServerProcess} from '../support/serverProcess';
import {Random} from './Random';
import {clock} from './globals';

export const FULL_PAGE_SIZE = 5000;

/** Rows as MySQL holds them: decimals are strings and times are milliseconds. */
export type ServerRows = Record<
  SyncTable | 'tombstones',
  Record<string, never>[]
>;

/** The client of `dev/server/simulation.py`. */
export class SimulatedServer {
  readonly process: ServerProcess;
  /** The change sequences in one pull page. */
  pageSize = FULL_PAGE_SIZE;
  private readonly idRandom: Random;

  constructor(process: ServerProcess, seed: number) {
    this.process = process;
    this.idRandom = new Random(`serverIds/${seed}`);
  }

  readonly sendRequest = (request: InternalAxiosRequestConfig) => {
    const control = {
      time: new Date(clock.time).toISOString(),
      idSeed: this.idRandom.drawInteger(0, 2 ** 47),
      pageSize: this.pageSize,
    };
    request.headers.set('X-Simulation', JSON.stringify(control));
    return loopbackTransport.httpAdapter(request);
  };

  async runCommand(command: string) {
    const response = await axios.post(
      `${this.process.url}/dev/simulation/${command}`,
      null,
      {
        adapter: this.sendRequest,
      },
    );
    return response.data;
  }

  dumpRows(): Promise<ServerRows> {
    return this.runCommand('dump-rows');
  }
}
