import { describeLeadDays, LEAD_DAY_PRESETS } from '@holdall/domain';
import {
  selectHibernationStatus,
  selectNotificationPermission,
  selectSettings,
  updateSettings,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import {
  CategoryIcon,
  ListGroup,
  ListItem,
  ModalSheet,
  RadioItem,
  TitledSection,
} from '@holdall/ui';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type ReactElement } from 'react';
import { capitalizeText } from './capitalizeText';
import { HibernationSheet } from './HibernationSheet';
import { useEnableNotifications } from './useEnableNotifications';

const LEAD_TIME_TITLE = 'Default reminder';
const HIBERNATION_SUBTITLES = {
  enabled: 'Off. Android may pause Holdall',
  exempt: 'On. Android won’t pause Holdall',
};

function DefaultLeadTimeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { defaultLeadDays } = useAppSelector(selectSettings);
  return (
    <ModalSheet
      title={LEAD_TIME_TITLE}
      message="New reminders start here. Some cards, like passports, suggest a time of their own."
      onDismiss={onClose}
    >
      <ListGroup>
        {LEAD_DAY_PRESETS.map((leadDays) => (
          <RadioItem
            key={leadDays}
            title={capitalizeText(describeLeadDays(leadDays))}
            isSelected={leadDays === defaultLeadDays}
            onPress={() => {
              dispatch(updateSettings({ defaultLeadDays: leadDays }));
              onClose();
            }}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}

export function ReminderSettingsSection(): ReactElement {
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
          subtitle={capitalizeText(describeLeadDays(defaultLeadDays))}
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
      {openSheet === 'leadTime' && <DefaultLeadTimeSheet onClose={() => setOpenSheet(undefined)} />}
      {openSheet === 'hibernation' && <HibernationSheet onClose={() => setOpenSheet(undefined)} />}
    </TitledSection>
  );
}
