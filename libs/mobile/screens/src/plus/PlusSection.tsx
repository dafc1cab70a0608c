import {
  selectActiveCards,
  selectActiveReminders,
  selectPlan,
  useAppSelector,
} from '@holdall/features';
import { AppText, CategoryIcon, ListGroup, ListItem, SPACING, SummaryPanel } from '@holdall/ui';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { PlusIcon } from './PlusIcon';
import { PurchaseNotice } from './PurchaseNotice';
import { UsageRow } from './UsageRow';
import { usePurchaseFlow } from './usePurchaseFlow';

function FreeUsage(): ReactElement {
  const cardCount = useAppSelector((state) => selectActiveCards(state).length);
  const reminderCount = useAppSelector((state) => selectActiveReminders(state).length);
  return (
    <>
      <UsageRow limitName="cards" usedCount={cardCount} />
      <UsageRow limitName="reminders" usedCount={reminderCount} />
    </>
  );
}

export function PlusSection(): ReactElement {
  const navigation = useAppNavigation();
  const hasPlus = useAppSelector(selectPlan) === 'plus';
  const { noticeName, isRestoring, startRestore } = usePurchaseFlow();
  return (
    <View style={styles.section}>
      <SummaryPanel
        leading={<PlusIcon />}
        onPress={hasPlus ? undefined : () => navigation.navigate('Upgrade', {})}
      >
        <AppText variant="title" color="panelText">
          {hasPlus ? 'You have Plus' : 'Get Holdall Plus'}
        </AppText>
        <AppText variant="caption" color="panelSecondaryText">
          {hasPlus
            ? 'Everything is unlocked.'
            : 'You’re on the free plan. Pay once to lift its limits.'}
        </AppText>
      </SummaryPanel>
      <ListGroup>
        {!hasPlus && <FreeUsage />}
        <ListItem
          leading={<CategoryIcon icon={RotateCcw} />}
          title={isRestoring ? 'Checking with the store…' : 'Restore purchase'}
          isDisabled={isRestoring}
          onPress={startRestore}
        />
      </ListGroup>
      {noticeName && <PurchaseNotice name={noticeName} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
