import type {SqliteEngine} from '../fakes/FakeSqliteDriver';
import type {ServerProcess} from '../support/serverProcess';
import {History} from './History';
import {Random} from './Random';
import {SimulatedDevice, type User} from './SimulatedDevice';
import {SimulatedServer} from './SimulatedServer';
import {clock} from './globals';

const HOUR_MS = 3_600_000;
const CLOCK_ERRORS_MS = [0, 0, HOUR_MS, -HOUR_MS, 24 * HOUR_MS, -24 * HOUR_MS];
const FAULT_PERCENTS = [4, 12, 20];
/** A restart costs as much as several seeds. */
const SEEDS_PER_SERVER_RESTART = 50;

/** One seed's facility: its server, users and devices, and the settings of its faults. */
export class World {
  readonly history = new History();
  readonly random: Random;
  readonly server: SimulatedServer;
  readonly sqliteEngine: SqliteEngine;
  readonly devices: SimulatedDevice[] = [];
  /** The number of the customer who uses the app. */
  readonly customerPhone: string;
  /** A clock that changes between a write and its push hides the write's true time. */
  readonly hasChangingClocks: boolean;
  activeDevice!: SimulatedDevice;
  /** True during the set-up and the final syncs, which have no faults. */
  isSettling = true;
  isServerRestartDue: boolean;

  private readonly seed: number;
  private readonly maxFaultPercent: number;
  private phoneCount = 0;

  constructor(
    seed: number,
    serverProcess: ServerProcess,
    sqliteEngine: SqliteEngine,
  ) {
    this.seed = seed;
    this.sqliteEngine = sqliteEngine;
    this.random = new Random(`schedule/${seed}`);
    this.server = new SimulatedServer(serverProcess, seed);
    this.maxFaultPercent = this.random.pickItem(FAULT_PERCENTS);
    this.hasChangingClocks = this.random.drawBoolean(25);
    this.isServerRestartDue = seed % SEEDS_PER_SERVER_RESTART === 1;
    this.customerPhone = this.generatePhone();
  }

  get faultPercent(): number {
    return this.isSettling ? 0 : this.maxFaultPercent;
  }

  /** Differs between seeds, because the fake gateways keep their state by number. */
  generatePhone(): string {
    this.phoneCount += 1;
    return `+91${9_400_000_000 + (this.seed % 1_000_000) * 100 + this.phoneCount}`;
  }

  drawClockError(): number {
    const errorMs = this.random.pickItem(CLOCK_ERRORS_MS);
    if (errorMs !== 0) {
      this.history.countEvent(
        'faults',
        errorMs > 0 ? 'fastClock' : 'slowClock',
      );
    }
    return errorMs;
  }

  addDevice(name: string, user: User): SimulatedDevice {
    const device = new SimulatedDevice(this, name, user);
    device.clockErrorMs = this.drawClockError();
    this.devices.push(device);
    return device;
  }

  activateDevice(device: SimulatedDevice): void {
    this.activeDevice = device;
    clock.deviceErrorMs = device.clockErrorMs;
    this.history.trace.push(
      `${new Date(clock.time).toISOString()} ${device.name} (clock error ${device.clockErrorMs / HOUR_MS} h)`,
    );
  }

  async restartServer(): Promise<void> {
    this.isServerRestartDue = false;
    this.history.countEvent('faults', 'serverRestart');
    await this.server.process.restart();
  }
}
