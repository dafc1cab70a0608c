export * from './appLink';
export * from './cardRequest';
export * from './launchAction';
export * from './systemSearchEntry';
export * from './widgetSnapshot';
