import type { Category } from '@holdall/domain';
import { prepareTemplateDraft, useAppDispatch } from '@holdall/features';
import { ActionButton, ActionTile, ActionTileRow, ModalSheet, TitledSection } from '@holdall/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ScanPanel } from '../scan/ScanPanel';
import { CategoryGrid } from './CategoryGrid';
import { TemplateList } from './TemplateList';

const GENERIC_TEMPLATE_ID = 'detail';

export function AddSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [openCategory, setOpenCategory] = useState<Category>();

  function openEditor(templateId: string, categoryId?: string): void {
    const draft = dispatch(prepareTemplateDraft(templateId));
    onClose();
    navigation.navigate('CardEditor', {
      draft: { ...draft, categoryId: categoryId ?? draft.categoryId },
    });
  }

  function selectCategory(category: Category): void {
    if (category.builtIn) {
      setOpenCategory(category);
    } else {
      openEditor(GENERIC_TEMPLATE_ID, category.id);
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
        <TemplateList categoryId={openCategory.id} onSelect={openEditor} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title="Add a card" onDismiss={onClose}>
      <ScanPanel onClose={onClose} />
      <ActionTileRow>
        <ActionTile icon={Keyboard} label="Type" onPress={() => openEditor(GENERIC_TEMPLATE_ID)} />
      </ActionTileRow>
      <TitledSection title="Or start from a template">
        <CategoryGrid onSelect={selectCategory} />
      </TitledSection>
    </ModalSheet>
  );
}
