import { GENERIC_TEMPLATE_ID, type CardDraft, type Category } from '@holdall/domain';
import {
  prepareBlankDraft,
  prepareTemplateDraft,
  selectIsSpeechAvailable,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { ActionButton, ActionTile, ActionTileRow, ModalSheet, TitledSection } from '@holdall/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { useOpenBatchCapture } from '../capture/batch/useOpenBatchCapture';
import type { EditorInput } from '../editor/editorInput';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ScanPanel } from '../scan/ScanPanel';
import { CategoryGrid } from './CategoryGrid';
import { TemplateList } from './TemplateList';

export function AddSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openBatchCapture = useOpenBatchCapture();
  const isSpeechAvailable = useAppSelector(selectIsSpeechAvailable);
  const [openCategory, setOpenCategory] = useState<Category>();

  function prepareGenericDraft(): CardDraft {
    return dispatch(prepareTemplateDraft(GENERIC_TEMPLATE_ID));
  }

  function openEditor(draft: CardDraft, input?: EditorInput): void {
    onClose();
    navigation.navigate('CardEditor', { draft, input });
  }

  function selectCategory(category: Category): void {
    if (category.builtIn) {
      setOpenCategory(category);
    } else {
      openEditor({ ...prepareGenericDraft(), categoryId: category.id });
    }
  }

  if (openCategory) {
    return (
      <ModalSheet
        title={openCategory.name}
        footer={
          <ActionButton
            label="All categories"
            icon={ChevronLeft}
            variant="secondary"
            onPress={() => setOpenCategory(undefined)}
          />
        }
        onDismiss={onClose}
      >
        <TemplateList
          categoryId={openCategory.id}
          onSelect={(templateId) => openEditor(dispatch(prepareTemplateDraft(templateId)))}
        />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title="Add a card" onDismiss={onClose}>
      <ScanPanel onClose={onClose} />
      <ActionTileRow>
        <ActionTile
          icon={Keyboard}
          label="Type"
          onPress={() => openEditor(prepareGenericDraft())}
        />
        {isSpeechAvailable && (
          <ActionTile
            icon={Mic}
            label="Voice"
            onPress={() => openEditor(prepareGenericDraft(), { type: 'voice' })}
          />
        )}
        <ActionTile
          icon={FileUp}
          label="Import"
          onPress={() => openEditor(dispatch(prepareBlankDraft()), { type: 'import' })}
        />
        <ActionTile
          icon={Images}
          label="Batch"
          onPress={() => {
            onClose();
            void openBatchCapture();
          }}
        />
      </ActionTileRow>
      <TitledSection title="Or start from a template">
        <CategoryGrid onSelect={selectCategory} />
      </TitledSection>
    </ModalSheet>
  );
}
