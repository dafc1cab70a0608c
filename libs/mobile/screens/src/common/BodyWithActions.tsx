import { ScreenFooter, ScreenScrollView, useIsLargeText } from '@holdall/ui';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

interface BodyWithActionsProps extends ComponentProps<typeof ScreenScrollView> {
  actions: ReactNode;
}

/**
 * A screen's body above a footer of several actions. With large text the actions scroll with the
 * body, because the footer would fill most of a small screen.
 */
export function BodyWithActions({
  actions,
  children,
  contentStyle,
}: BodyWithActionsProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      <ScreenScrollView contentStyle={contentStyle}>
        {children}
        {isLargeText && actions}
      </ScreenScrollView>
      {!isLargeText && <ScreenFooter>{actions}</ScreenFooter>}
    </>
  );
}
