import { changeScanType, type ScanReview } from '@holdall/domain';
import { selectScanContext, selectScanPlan, useAppSelector, type Scan } from '@holdall/features';
import { ScreenScrollView, SPACING } from '@holdall/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MatchingCardChoice } from './MatchingCardChoice';
import { ReminderOffers } from './ReminderOffers';
import { ReviewItemList } from './ReviewItemList';
import { ScanTypeHeading } from './ScanTypeHeading';
import { SourceImage } from './SourceImage';
import { TitleItem } from './TitleItem';

const IMAGE_HEIGHT = 160;

/** The scrolling part of a review, for one scan or for one card of a batch. */
export function ReviewBody({
  scan,
  onChange,
}: {
  scan: Scan;
  onChange: (scan: Scan) => void;
}): ReactElement {
  const { review, pages, lines } = scan;
  const context = useAppSelector(selectScanContext);
  const { matchingCard, updatedCard, reminderOffers } = useAppSelector((state) =>
    selectScanPlan(state, scan),
  );

  function updateReview(changes: Partial<ScanReview>): void {
    onChange({ ...scan, review: { ...review, ...changes } });
  }

  return (
    <ScreenScrollView contentStyle={styles.content}>
      <View>
        <SourceImage
          pages={pages}
          items={review.items}
          height={IMAGE_HEIGHT}
          label="The document, with its details highlighted"
        />
        <ScanTypeHeading
          review={review}
          onSelect={(typeId) => updateReview(changeScanType(review, typeId, lines, context))}
        />
        {matchingCard && (
          <MatchingCardChoice
            card={matchingCard}
            isUpdated={review.shouldUpdateMatch}
            onChange={(shouldUpdateMatch) => updateReview({ shouldUpdateMatch })}
          />
        )}
        <ReviewItemList scan={scan} updatedCard={updatedCard} onChange={updateReview}>
          <ReminderOffers
            offers={reminderOffers}
            onChange={(fieldKey, isOn) =>
              updateReview({ reminderChoices: { ...review.reminderChoices, [fieldKey]: isOn } })
            }
          />
        </ReviewItemList>
      </View>
      {!updatedCard && (
        <TitleItem review={review} onChange={(customTitle) => updateReview({ customTitle })} />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.md } });
