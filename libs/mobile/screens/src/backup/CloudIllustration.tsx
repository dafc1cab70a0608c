import { CardFan, SPACING, type IconComponent } from '@holdall/ui';
import IdCard from 'lucide-react-native/icons/id-card';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function CloudIllustration({ icon }: { icon: IconComponent }): ReactElement {
  return (
    <View style={styles.container}>
      <CardFan
        left={{ icon: IdCard, tint: 'indigo' }}
        center={{ icon, tint: 'teal' }}
        right={{ icon: Receipt, tint: 'lime' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
