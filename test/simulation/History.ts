import type {PushItem} from '../../src/types/api';
import type {Role, Stage} from '../../src/types/entities';

export type CoverageGroup =
  'operations' | 'faults' | 'localErrors' | 'serverErrors';
export type Coverage = Record<CoverageGroup, Record<string, number>>;

/** A row that a device reported as saved, with the column values that its user entered. */
export interface SavedRow {
  table: 'customers' | 'lots' | 'stageEvents' | 'ledgerEntries' | 'photos';
  id: string;
  values?: object;
}

export interface AppliedItem {
  item: PushItem;
  /** The true time of the write, if the device's clock error has not changed since. */
  writtenAt: number;
  /** The request's transit time if its clock was corrected: the server cannot tell the two apart. */
  correctionErrorMs: number;
  /** The sender's role on the server when the item arrived. */
  role: Role;
}

export function createCoverage(): Coverage {
  return {operations: {}, faults: {}, localErrors: {}, serverErrors: {}};
}

/** What one seed's users did and what the network carried. The invariants read it. */
export class History {
  readonly coverage = createCoverage();
  readonly trace: string[] = [];
  readonly violations: string[] = [];

  readonly savedRows: SavedRow[] = [];
  readonly shownLotCodes = new Map<string, string>();
  /** The rows whose failed item a user discarded, and the photos that a user deleted. */
  readonly abandonedRowIds = new Set<string>();
  /** By item id, in order of arrival. */
  readonly appliedItems = new Map<string, AppliedItem>();
  /** By lot id, the stages that the server's responses showed, oldest first. */
  readonly observedStages = new Map<string, Stage[]>();
  uploadCount = 0;

  countEvent(group: CoverageGroup, name: string): void {
    this.coverage[group][name] = (this.coverage[group][name] ?? 0) + 1;
    this.trace.push(`  ${group}: ${name}`);
  }

  recordStage({id, stage}: {id: string; stage: Stage}): void {
    this.observedStages.set(id, [
      ...(this.observedStages.get(id) ?? []),
      stage,
    ]);
  }

  /** Records a failure of `check` and does not throw, because the app would catch the error. */
  async checkInvariant(name: string, check: () => unknown): Promise<void> {
    try {
      await check();
    } catch (error) {
      this.violations.push(`${name}: ${(error as Error).message}`);
    }
  }
}
