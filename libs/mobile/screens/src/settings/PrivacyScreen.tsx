import {
  AppIcon,
  AppText,
  CategoryIcon,
  LargeTitle,
  ListGroup,
  ListRowLayout,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
  SPACING,
  SummaryPanel,
  TitledSection,
  type TintName,
} from '@holdall/ui';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../common/services';
import { BackAction } from '../navigation/BackAction';
import { PRIVACY_SECTIONS, type PrivacyTopic } from './privacyTopics';

const TITLE = 'Your privacy';

function TopicRow({ topic, tint }: { topic: PrivacyTopic; tint: TintName }): ReactElement {
  const { platform } = useServices();
  return (
    <ListRowLayout
      leading={
        <View style={styles.icon}>
          <CategoryIcon icon={topic.icon} tint={tint} />
        </View>
      }
    >
      <View style={styles.text}>
        <AppText font="semibold">{topic.title}</AppText>
        <AppText variant="small" color="secondaryText">
          {typeof topic.text === 'string' ? topic.text : topic.text[platform]}
        </AppText>
      </View>
    </ListRowLayout>
  );
}

export function PrivacyScreen(): ReactElement {
  return (
    <ScreenLayout>
      <ScreenHeader variant="collapsing" title={TITLE} leading={<BackAction />} />
      <ScreenScrollView>
        <LargeTitle title={TITLE} />
        <SummaryPanel leading={<AppIcon icon={ShieldCheck} size={36} color="panelText" />}>
          <AppText font="semibold" color="panelText">
            No account. No tracking.
          </AppText>
          <AppText variant="small" color="panelSecondaryText">
            We can’t see what you save.
          </AppText>
        </SummaryPanel>
        {PRIVACY_SECTIONS.map(({ title, tint, topics }) => (
          <TitledSection key={title} title={title}>
            <ListGroup>
              {topics.map((topic) => (
                <TopicRow key={topic.title} topic={topic} tint={tint} />
              ))}
            </ListGroup>
          </TitledSection>
        ))}
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-start', paddingTop: SPACING.lg },
  text: { gap: 2, paddingVertical: SPACING.xs },
});
