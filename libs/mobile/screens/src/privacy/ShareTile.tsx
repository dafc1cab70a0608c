import type { CardSummary } from '@holdall/domain';

export function ShareTile(props: { card: CardSummary }): null {
  void props;
  return null;
}
