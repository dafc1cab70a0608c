import { describeLeadDays, LEAD_DAY_PRESETS } from '@holdall/domain';
import {
  selectHibernationStatus,
  selectNotificationPermission,
  selectSettings,
  updateSettings,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { CategoryIcon, ListGroup, ListItem, TitledSection } from '@holdall/ui';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type ReactElement } from 'react';
import { capitalizeText } from '../common/capitalizeText';
import { OptionSheet } from '../common/OptionSheet';
import { HibernationSheet } from './HibernationSheet';
import { useEnableNotifications } from './useEnableNotifications';

const LEAD_TIME_TITLE = 'Default reminder';
const HIBERNATION_SUBTITLES = {
  enabled: 'Off. Android may pause Holdall',
  exempt: 'On. Android won’t pause Holdall',
};

function formatLeadTime(leadDays: number): string {
  return capitalizeText(describeLeadDays(leadDays));
}

export function ReminderSettingsSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { defaultLeadDays } = useAppSelector(selectSettings);
  const permission = useAppSelector(selectNotificationPermission);
  const hibernationStatus = useAppSelector(selectHibernationStatus);
  const enableNotifications = useEnableNotifications();
  const [openSheet, setOpenSheet] = useState<'leadTime' | 'hibernation'>();

  return (
    <TitledSection title="Reminders">
      <ListGroup>
        <ListItem
          leading={<CategoryIcon icon={CalendarClock} tint="orange" />}
          title={LEAD_TIME_TITLE}
          subtitle={formatLeadTime(defaultLeadDays)}
          hasChevron
          onPress={() => setOpenSheet('leadTime')}
        />
        <ListItem
          leading={<CategoryIcon icon={Bell} />}
          title="Notifications"
          subtitle={permission === 'granted' ? 'On' : 'Off'}
          hasChevron
          onPress={enableNotifications}
        />
        {hibernationStatus !== 'unavailable' && (
          <ListItem
            leading={<CategoryIcon icon={CirclePause} />}
            title="Keep reminders working"
            subtitle={HIBERNATION_SUBTITLES[hibernationStatus]}
            hasChevron
            onPress={() => setOpenSheet('hibernation')}
          />
        )}
      </ListGroup>
      {openSheet === 'leadTime' && (
        <OptionSheet
          title={LEAD_TIME_TITLE}
          message="New reminders start here. Some cards, like passports, suggest a time of their own."
          options={LEAD_DAY_PRESETS}
          selectedOption={defaultLeadDays}
          getLabel={formatLeadTime}
          onSelect={(leadDays) => dispatch(updateSettings({ defaultLeadDays: leadDays }))}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'hibernation' && <HibernationSheet onClose={() => setOpenSheet(undefined)} />}
    </TitledSection>
  );
}
