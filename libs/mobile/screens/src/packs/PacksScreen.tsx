import { selectAllPackProgress, useAppSelector } from '@holdall/features';
import { LargeTitle, ScreenHeader, ScreenLayout, ScreenScrollView, SPACING } from '@holdall/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackAction } from '../navigation/BackAction';
import { PackTile } from './PackTile';

export function PacksScreen(): ReactElement {
  const packs = useAppSelector(selectAllPackProgress);
  return (
    <ScreenLayout>
      <ScreenHeader variant="collapsing" title="Guided packs" leading={<BackAction />} />
      <ScreenScrollView>
        <LargeTitle title="Guided packs" subtitle="Short checklists of what is worth saving." />
        <View style={styles.grid}>
          {packs.map((progress) => (
            <PackTile key={progress.pack.id} progress={progress} />
          ))}
        </View>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
