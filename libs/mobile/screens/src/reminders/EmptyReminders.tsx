import { ActionButton, CardFan, EmptyView } from '@holdall/ui';
import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function EmptyReminders(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyView
      illustration={
        <CardFan
          left={{ icon: IdCard, tint: 'indigo' }}
          center={{ icon: Bell, tint: 'orange' }}
          right={{ icon: FileText, tint: 'blue' }}
        />
      }
      title="No reminders yet"
      message="Open a card and tap Remind. Holdall tells you before the date comes round."
    >
      <ActionButton
        label="Go to your vault"
        onPress={() => navigation.navigate('Tabs', { screen: 'Vault' })}
      />
    </EmptyView>
  );
}
