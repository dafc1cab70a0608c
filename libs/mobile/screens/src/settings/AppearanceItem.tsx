import { settingsSchema, type Settings } from '@holdall/domain';
import { selectSettings, updateSettings, useAppDispatch, useAppSelector } from '@holdall/features';
import { CategoryIcon, ListItem } from '@holdall/ui';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { OptionSheet } from '../common/OptionSheet';

const APPEARANCES = settingsSchema.shape.appearance.unwrap().options;
const APPEARANCE_LABELS = {
  system: 'Same as phone',
  light: 'Light',
  dark: 'Dark',
} satisfies Record<Settings['appearance'], string>;

export function AppearanceItem(): ReactElement {
  const dispatch = useAppDispatch();
  const { appearance } = useAppSelector(selectSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListItem
        leading={<CategoryIcon icon={SunMoon} />}
        title="Appearance"
        subtitle={APPEARANCE_LABELS[appearance]}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Appearance"
          options={APPEARANCES}
          selectedOption={appearance}
          getLabel={(option) => APPEARANCE_LABELS[option]}
          onSelect={(option) => dispatch(updateSettings({ appearance: option }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
