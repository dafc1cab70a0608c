import { buildWidgetSnapshot } from '@holdall/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectDateContext } from '../app/appSlice';
import { selectActiveCards, selectCardGroups } from '../cards/cardSelectors';
import type { FeatureContext } from '../store/types';
import { startOutputSync } from './outputSync';

export const selectWidgetSnapshot = createSelector(
  [selectCardGroups, selectDateContext],
  ({ upcoming }, dateContext) => buildWidgetSnapshot(upcoming, dateContext),
);

export function startWidgetSync(context: FeatureContext): void {
  let writtenJson: string | undefined;
  startOutputSync(context, {
    operation: 'updateWidget',
    inputSelectors: [selectActiveCards, selectDateContext],
    async updateOutput() {
      const snapshot = selectWidgetSnapshot(context.getState());
      const json = JSON.stringify(snapshot);
      if (json !== writtenJson) {
        await context.dependencies.homeWidget.writeSnapshot(snapshot);
        writtenJson = json;
      }
    },
  });
}
