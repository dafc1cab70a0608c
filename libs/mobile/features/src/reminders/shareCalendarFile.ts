import { buildCalendarFile, type CardSummary } from '@holdall/domain';
import { runSystemInteraction } from '../app/lifecycle';
import { createTemporaryDirectory } from '../app/temporaryFiles';
import { selectSettings } from '../settings/settings';
import type { AppThunk } from '../store/types';
import { selectCardReminders } from './reminderSelectors';

export function shareCalendarFile(card: CardSummary): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const { clock, fileSystem, shareSheet } = dependencies;
    const bytes = buildCalendarFile(card, {
      reminders: selectCardReminders(getState(), card.id),
      defaultLeadDays: selectSettings(getState()).defaultLeadDays,
      now: clock.getNow(),
    });
    const path = `${await createTemporaryDirectory(dependencies)}/holdall-dates.ics`;
    await fileSystem.writeBytes(path, bytes);
    await dispatch(runSystemInteraction(() => shareSheet.shareFile(path, 'text/calendar')));
  };
}
