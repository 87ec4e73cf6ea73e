import assert from 'node:assert/strict';
import {setImmediate as waitForMicrotasks} from 'node:timers/promises';
import type {AxiosResponse, InternalAxiosRequestConfig} from 'axios';
import {createNetworkError, refuseWebSocket} from '../fakes/FakeNetwork';
import type {NetworkTransport, RequestInterceptor} from '../fakes/FakeNetwork';
import type {SimulatedDevice} from './SimulatedDevice';
import {clock, fireTimers} from './globals';

/** Longer than New Lot waits for a code, and shorter than any request timeout. */
const SLOW_RESPONSE_MS = 3000;
const CONCURRENT_WRITE_PERCENT = 15;

/** The server does not see these requests. */
const REQUEST_FAULTS = Object.entries({
  lostRequest: 'dropRequest' as const,
  status500: {status: 500},
  status503: {status: 503},
  status408: {status: 408},
  status429: {status: 429},
  status413: {status: 413},
  wifiLoginPage: {status: 200, body: '<html>Log in</html>'},
});

/** The server handles these requests. */
const RESPONSE_FAULTS = ['lostResponse', 'repeatedRequest', 'slowResponse'];

function isPush(request: InternalAxiosRequestConfig): boolean {
  return request.url === '/sync/push';
}

/** Carries one device's requests to the server, injects faults and records the server's answers. */
export class FaultyTransport implements NetworkTransport {
  private readonly device: SimulatedDevice;
  private readonly openRequests = new Set<Promise<unknown>>();

  constructor(device: SimulatedDevice) {
    this.device = device;
  }

  readonly openWebSocket: NetworkTransport['openWebSocket'] = (
    _url,
    handlers,
  ) => refuseWebSocket(handlers);

  readonly interceptRequest: RequestInterceptor = request => {
    const {random, history} = this.device.world;
    if (!this.drawFault(request)) {
      return undefined;
    }
    const [name, interception] = random.pickItem(REQUEST_FAULTS);
    history.countEvent('faults', name);
    return interception;
  };

  readonly httpAdapter = (request: InternalAxiosRequestConfig) => {
    const response = this.deliverRequest(request).finally(() =>
      this.openRequests.delete(response),
    );
    this.openRequests.add(response);
    return response;
  };

  /** The fake database answers in microtasks, so the app is idle once no request is open. */
  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.openRequests);
      await waitForMicrotasks();
    } while (this.openRequests.size > 0);
  }

  private drawFault(request: InternalAxiosRequestConfig): boolean {
    const {random, faultPercent} = this.device.world;
    // A pull has many pages, and most pulls should reach the last one.
    return random.drawBoolean(
      request.method === 'get' ? faultPercent / 4 : faultPercent,
    );
  }

  private async deliverRequest(
    request: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const {world} = this.device;
    const response = await this.sendRequest(request);
    if (!/^\/(sync|photos)/.test(request.url!) || world.isSettling) {
      return response;
    }
    if (world.random.drawBoolean(CONCURRENT_WRITE_PERCENT)) {
      await this.device.startConcurrentWrite();
    }
    if (isPush(request) && world.isServerRestartDue) {
      await world.restartServer();
      throw createNetworkError(request);
    }
    return this.drawFault(request)
      ? this.injectResponseFault(request, response)
      : response;
  }

  private async injectResponseFault(
    request: InternalAxiosRequestConfig,
    response: AxiosResponse,
  ) {
    const {random, history} = this.device.world;
    const fault = random.pickItem(RESPONSE_FAULTS);
    history.countEvent('faults', fault);
    if (fault === 'lostResponse') {
      throw createNetworkError(request);
    }
    if (fault === 'repeatedRequest') {
      return this.repeatRequest(request, response);
    }
    fireTimers(SLOW_RESPONSE_MS);
    await waitForMicrotasks();
    return response;
  }

  private async repeatRequest(
    request: InternalAxiosRequestConfig,
    firstResponse: AxiosResponse,
  ) {
    const {server, history} = this.device.world;
    // An item that failed the first time can succeed after the rest of its batch.
    const isFullyApplied =
      isPush(request) &&
      firstResponse.data.results.every(({status}) => status === 'applied');
    if (!isFullyApplied) {
      return this.sendRequest(request);
    }
    const rowsBefore = await server.dumpRows();
    const response = await this.sendRequest(request);
    await history.checkInvariant(
      'a repeated push changes nothing',
      async () => {
        assert.deepEqual(await server.dumpRows(), rowsBefore);
        assert.deepEqual(response.data, firstResponse.data);
      },
    );
    return response;
  }

  private async sendRequest(
    request: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const arrivalTime = clock.time;
    const response = await this.device.world.server
      .sendRequest(request)
      .catch(error => {
        this.recordErrorResponse(request, error.response);
        throw error;
      });
    if (request.url!.startsWith('/sync')) {
      response.data = JSON.parse(response.data);
      this.recordSyncResponse(request, response.data, arrivalTime);
    } else if (request.url === '/photos') {
      this.device.world.history.uploadCount += 1;
    }
    return response;
  }

  private recordErrorResponse(
    request: InternalAxiosRequestConfig,
    response?: AxiosResponse,
  ): void {
    const {history} = this.device.world;
    if (!response || response.status >= 500 || response.status === 422) {
      history.violations.push(
        `the server handles every request: ${request.url} gave ${response?.status} ${response?.data}`,
      );
    } else {
      history.countEvent(
        'serverErrors',
        `${response.status} ${JSON.parse(response.data).errorCode}`,
      );
    }
  }

  private recordSyncResponse(
    request: InternalAxiosRequestConfig,
    body,
    arrivalTime: number,
  ): void {
    const {world, user, clockErrorMs} = this.device;
    const {history} = world;
    if (!isPush(request)) {
      return body.changes.lots.forEach(lot => history.recordStage(lot));
    }
    const {items, sentAt} = JSON.parse(request.data);
    const transitMs = arrivalTime - (Date.parse(sentAt) - clockErrorMs);
    const correctionErrorMs = clockErrorMs === 0 ? 0 : transitMs;
    for (const [index, item] of items.entries()) {
      const {status, errorCode, row} = body.results[index];
      history.trace.push(
        `  ${status} ${item.op} ${item.table} ${item.rowId} ${JSON.stringify(item.payload)}`,
      );
      if (status !== 'applied') {
        history.countEvent('serverErrors', `${status} ${errorCode}`);
      } else if (!history.appliedItems.has(item.id)) {
        const writtenAt = Date.parse(item.createdAt) - clockErrorMs;
        history.appliedItems.set(item.id, {
          item,
          writtenAt,
          correctionErrorMs,
          role: user.role,
        });
      }
      if (row && item.table === 'lots') {
        history.recordStage(row);
      }
    }
  }
}
