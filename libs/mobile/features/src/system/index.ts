export { retryShortcutDraft } from './handleLaunchAction';
export { selectIndexedCardCount } from './systemSearchSync';
export { removeNextLaunchResult, selectNextLaunchResult, type LaunchResult } from './systemSlice';
export { selectWidgetSnapshot } from './widgetSync';
