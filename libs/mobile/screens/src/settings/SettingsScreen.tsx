import { ScreenHeader, ScreenLayout, ScreenScrollView } from '@holdall/ui';
import type { ReactElement } from 'react';
import { BackupSection } from '../backup/BackupSection';
import { PlusSection } from '../plus/PlusSection';
import { ReminderSettingsSection } from '../reminders/ReminderSettingsSection';
import { HelpSection } from '../system/HelpSection';
import { CardsSection } from './CardsSection';
import { GeneralSection } from './GeneralSection';
import { PrivacySection } from './PrivacySection';

export function SettingsScreen(): ReactElement {
  return (
    <ScreenLayout hasTabBar>
      <ScreenHeader variant="large" title="Settings" />
      <ScreenScrollView>
        <PlusSection />
        <BackupSection />
        <PrivacySection />
        <ReminderSettingsSection />
        <CardsSection />
        <HelpSection />
        <GeneralSection />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
