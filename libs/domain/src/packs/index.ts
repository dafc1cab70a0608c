export * from './completeness';
export * from './missingFields';
export * from './pack';
export * from './packCatalog';
export * from './packChoices';
export * from './suggestions';
