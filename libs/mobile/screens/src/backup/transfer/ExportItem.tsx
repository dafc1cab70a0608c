import { formatInstant, isLimitReached } from '@holdall/domain';
import {
  exportVault,
  selectDateContext,
  selectPlan,
  selectSettings,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import {
  ActionButton,
  AlertBanner,
  CategoryIcon,
  ConfirmationSheet,
  ListGroup,
  ListItem,
  ModalSheet,
  useShowSnackbar,
} from '@holdall/ui';
import Download from 'lucide-react-native/icons/download';
import { useRef, useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../common/useAsyncAction';
import { PlusBadge } from '../../plus/PlusBadge';
import { useUpgradeRequest } from '../../plus/useUpgradeRequest';

type OpenSheet =
  { name: 'warning'; failureMessage?: string } | { name: 'incomplete'; cardTitles: string[] };

function IncompleteExportSheet({
  cardTitles,
  onDismiss,
}: {
  cardTitles: string[];
  onDismiss: () => void;
}): ReactElement {
  return (
    <ModalSheet
      title="Some attachments were left out"
      message="Your export has everything else. An attachment on each of these cards couldn’t be read."
      footer={<ActionButton label="OK" onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <ListGroup>
        {cardTitles.map((title, index) => (
          <ListItem key={index} title={title} isCompact maxLineCount={2} />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}

export function ExportItem(): ReactElement {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const requestUpgrade = useUpgradeRequest();
  const dateContext = useAppSelector(selectDateContext);
  const { lastExportAt } = useAppSelector(selectSettings);
  const isLocked = isLimitReached('export', useAppSelector(selectPlan));
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  const controllerRef = useRef<AbortController>(undefined);

  function closeSheet(): void {
    controllerRef.current?.abort();
    setOpenSheet(undefined);
  }

  async function showWarning(): Promise<void> {
    if (!isLocked || (await requestUpgrade('export'))) {
      setOpenSheet({ name: 'warning' });
    }
  }

  const [runExport, isExporting] = useAsyncAction(
    {
      operation: 'exportVault',
      failureMessage: 'Couldn’t export your vault.',
      onFailure: (failureMessage) => setOpenSheet({ name: 'warning', failureMessage }),
    },
    async () => {
      controllerRef.current = new AbortController();
      const result = await dispatch(exportVault(controllerRef.current.signal));
      closeSheet();
      if (result.status === 'shared' && result.incompleteCardTitles.length > 0) {
        setOpenSheet({ name: 'incomplete', cardTitles: result.incompleteCardTitles });
      } else if (result.status === 'shared') {
        showSnackbar({ message: 'Vault exported' });
      }
    },
  );

  return (
    <>
      <ListItem
        leading={<CategoryIcon icon={Download} />}
        title="Export"
        subtitle={lastExportAt && `Last export ${formatInstant(lastExportAt, dateContext)}`}
        badge={isLocked && <PlusBadge />}
        hasChevron
        onPress={showWarning}
      />
      {openSheet?.name === 'warning' && (
        <ConfirmationSheet
          question="Export your vault?"
          consequence="You get one ZIP file with all your cards, reminders and attachments."
          confirmLabel="Export vault"
          isBusy={isExporting}
          onConfirm={runExport}
          onCancel={closeSheet}
        >
          <AlertBanner
            tone="sensitive"
            title="Sensitive details are included"
            message="The file isn’t encrypted, so anyone who has it can read everything. Keep it somewhere safe."
          />
          {openSheet.failureMessage !== undefined && (
            <AlertBanner tone="danger" message={openSheet.failureMessage} />
          )}
        </ConfirmationSheet>
      )}
      {openSheet?.name === 'incomplete' && (
        <IncompleteExportSheet cardTitles={openSheet.cardTitles} onDismiss={closeSheet} />
      )}
    </>
  );
}
