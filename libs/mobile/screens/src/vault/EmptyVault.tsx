import { ActionButton, CardFan, EmptyView, ScreenScrollView } from '@holdall/ui';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState, type ReactElement } from 'react';
import { AddSheet } from '../add/AddSheet';
import { BackupAttentionBanner } from '../backup/BackupAttentionBanner';
import { BrowsePacksButton } from '../packs/BrowsePacksButton';
import { SuggestedCards } from '../packs/SuggestedCards';
import { DraftList } from './DraftList';

export function EmptyVault(): ReactElement {
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  return (
    <ScreenScrollView>
      <BackupAttentionBanner />
      <DraftList />
      <EmptyView
        illustration={
          <CardFan
            left={{ icon: Receipt, tint: 'lime' }}
            center={{ icon: IdCard, tint: 'indigo' }}
            right={{ icon: House, tint: 'teal' }}
          />
        }
        title="Nothing saved yet"
        message="Start with something you always have to look up, like a passport or a shoe size."
      >
        <ActionButton label="Add" icon={Plus} onPress={() => setIsAddSheetOpen(true)} />
        <BrowsePacksButton />
      </EmptyView>
      <SuggestedCards />
      {isAddSheetOpen && <AddSheet onClose={() => setIsAddSheetOpen(false)} />}
    </ScreenScrollView>
  );
}
