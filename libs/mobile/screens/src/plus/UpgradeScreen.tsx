import type { LimitName } from '@holdall/domain';
import { selectPlan, useAppSelector } from '@holdall/features';
import { ActionButton, IconAction, ScreenHeader, ScreenLayout, useAnnouncement } from '@holdall/ui';
import type { StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { BodyWithActions } from '../common/BodyWithActions';
import { useServices } from '../common/services';
import { useCloseScreen } from '../navigation/BackAction';
import { LIMIT_MESSAGES } from './limitText';
import { PlanComparison } from './PlanComparison';
import { PurchaseActions } from './PurchaseActions';
import { UpgradeHeading } from './UpgradeHeading';

const GENERAL_MESSAGE =
  'Room for everything your household needs to remember, and a safe copy of it all.';
const SUCCESS_TITLE = 'Plus is yours';

function SuccessHeading(): ReactElement {
  const { haptics } = useServices();
  useAnnouncement(SUCCESS_TITLE);
  useEffect(() => {
    haptics.playEffect('success');
  }, [haptics]);
  return (
    <UpgradeHeading
      icon={Check}
      title={SUCCESS_TITLE}
      message="Thank you. Everything is unlocked for good, with nothing more to pay."
    />
  );
}

export function UpgradeScreen({
  route,
}: StaticScreenProps<{ limitName?: LimitName }>): ReactElement {
  const { limitName } = route.params;
  const closeScreen = useCloseScreen();
  const hasPlus = useAppSelector(selectPlan) === 'plus';
  const actions = hasPlus ? (
    <ActionButton label="Continue" onPress={closeScreen} />
  ) : (
    <PurchaseActions />
  );

  return (
    <ScreenLayout>
      <ScreenHeader
        variant="collapsing"
        title="Holdall Plus"
        trailing={
          <IconAction icon={X} label="Close" color="text" iconSize={24} onPress={closeScreen} />
        }
      />
      <BodyWithActions actions={actions}>
        {hasPlus ? (
          <SuccessHeading />
        ) : (
          <UpgradeHeading
            title="Holdall Plus"
            message={limitName ? LIMIT_MESSAGES[limitName] : GENERAL_MESSAGE}
          />
        )}
        <PlanComparison />
      </BodyWithActions>
    </ScreenLayout>
  );
}
