import {
  CategoryIcon,
  LargeTitle,
  ListGroup,
  ListItem,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
  TitledSection,
} from '@holdall/ui';
import type { ReactElement } from 'react';
import { useServices } from '../common/services';
import { BackAction } from '../navigation/BackAction';
import { SHORTCUT_HELP } from './shortcutHelp';
import { LauncherMenuPicture, SiriPicture } from './ShortcutPictures';

export function ShortcutHelpScreen(): ReactElement {
  const { platform } = useServices();
  const { subtitle, sections } = SHORTCUT_HELP[platform];
  return (
    <ScreenLayout>
      <ScreenHeader variant="collapsing" title="Shortcuts" leading={<BackAction />} />
      <ScreenScrollView>
        <LargeTitle title="Shortcuts" subtitle={subtitle} />
        {platform === 'ios' ? <SiriPicture /> : <LauncherMenuPicture />}
        {sections.map((section) => (
          <TitledSection key={section.title} title={section.title}>
            <ListGroup>
              {section.items.map(({ title, description, ...iconProps }) => (
                <ListItem
                  key={title}
                  accessible
                  leading={<CategoryIcon {...iconProps} />}
                  title={title}
                  subtitle={description}
                />
              ))}
            </ListGroup>
          </TitledSection>
        ))}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
