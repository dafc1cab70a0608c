import { AppIcon, AppText, SummaryPanel } from '@holdall/ui';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** The first choice on the Add sheet. */
export function ScanPanel({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();

  function openScan(): void {
    onClose();
    navigation.navigate('Scan');
  }

  return (
    <SummaryPanel
      leading={<AppIcon icon={ScanText} size={30} color="accentFill" />}
      hasChevron={false}
      onPress={openScan}
    >
      <AppText font="semibold" color="panelText">
        Scan it
      </AppText>
      <AppText variant="caption" color="panelSecondaryText">
        Passport, receipt or label, filled in for you.
      </AppText>
    </SummaryPanel>
  );
}
