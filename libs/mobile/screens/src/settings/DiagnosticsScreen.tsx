import { formatDiagnosticRecord, MAX_DIAGNOSTIC_RECORD_COUNT } from '@holdall/domain';
import {
  clearDiagnostics,
  selectDiagnosticRecords,
  shareDiagnostics,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import {
  ActionButton,
  CardFan,
  EmptyView,
  GroupedList,
  LargeTitle,
  ScreenFooter,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
} from '@holdall/ui';
import Activity from 'lucide-react-native/icons/activity';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../common/useAsyncAction';
import { BackAction } from '../navigation/BackAction';
import about from './about.generated.json';
import { DiagnosticRow } from './DiagnosticRow';

const TITLE = 'Diagnostics';
const EXPLANATION = `The last ${MAX_DIAGNOSTIC_RECORD_COUNT} events and error codes, with nothing from your cards. The log stays on this phone unless you share it.`;

function LogActions(): ReactElement {
  const dispatch = useAppDispatch();
  const [shareLog, isSharing] = useAsyncAction(
    { operation: 'shareContent', failureMessage: 'Couldn’t share the log.' },
    () => dispatch(shareDiagnostics(about.version)),
  );
  return (
    <ScreenFooter style={styles.footer}>
      <ActionButton
        label="Clear log"
        variant="secondary"
        style={styles.button}
        onPress={() => dispatch(clearDiagnostics())}
      />
      <ActionButton
        icon={Share}
        label="Share log"
        isBusy={isSharing}
        style={styles.button}
        onPress={shareLog}
      />
    </ScreenFooter>
  );
}

export function DiagnosticsScreen(): ReactElement {
  const records = useAppSelector(selectDiagnosticRecords);
  const sections = useMemo(
    () => [{ title: 'Events', items: records, count: records.length }],
    [records],
  );
  return (
    <ScreenLayout>
      <ScreenHeader variant="collapsing" title={TITLE} leading={<BackAction />} />
      {records.length === 0 ? (
        <ScreenScrollView>
          <LargeTitle title={TITLE} />
          <EmptyView
            illustration={<CardFan center={{ icon: Activity, tint: 'teal' }} />}
            title="The log is empty"
            message="If something goes wrong, its error code appears here for you to share."
          />
        </ScreenScrollView>
      ) : (
        <>
          <GroupedList
            header={<LargeTitle title={TITLE} subtitle={EXPLANATION} />}
            sections={sections}
            getItemKey={formatDiagnosticRecord}
            renderItem={(record) => <DiagnosticRow record={record} />}
          />
          <LogActions />
        </>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
