import type { WidgetSnapshot } from '@holdall/domain';
import type { HomeWidget } from '@holdall/services';
import type { FakeContext } from '../core';

export interface FakeHomeWidget extends HomeWidget {
  snapshot: WidgetSnapshot;
  writeCount: number;
}

export function createFakeHomeWidget({ outcomes }: FakeContext): FakeHomeWidget {
  const getOutcome = outcomes.declareOutcome('widget', ['working', 'failed']);
  return {
    snapshot: { rows: [] },
    writeCount: 0,
    async writeSnapshot(snapshot) {
      if (getOutcome() === 'failed') {
        throw new Error('The widget snapshot could not be written');
      }
      this.snapshot = snapshot;
      this.writeCount += 1;
    },
  };
}
