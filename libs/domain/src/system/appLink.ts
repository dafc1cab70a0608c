import { findTemplate, type CardTemplate } from '../templates';

const TAB_NAMES = ['Vault', 'Search', 'Reminders', 'Settings'] as const;

export type MainTabName = (typeof TAB_NAMES)[number];

export interface NewCardLink {
  type: 'newCard';
  template: CardTemplate;
  /** Trimmed and non-empty. */
  parameters: ReadonlyMap<string, string>;
}

type AppLink =
  { type: 'tab'; tabName: MainTabName } | { type: 'card'; cardId: string } | NewCardLink;

/** Captures the host, path segment and query of "holdall://new/warranty?title=Kettle". */
const APP_URL = /^holdall:\/\/(\w+)(?:\/([\w-]+))?\/?(?:\?([^#]*))?(?:#.*)?$/i;
/** Captures the name and value of "title=Kettle". */
const QUERY_PARAMETER = /(?:^|&)(\w+)=([^&]*)/g;

/** Returns undefined when a value has a malformed percent escape. */
function parseQuery(query: string): Map<string, string> | undefined {
  const parameters = new Map<string, string>();
  try {
    for (const [, name = '', encodedValue = ''] of query.matchAll(QUERY_PARAMETER)) {
      const value = decodeURIComponent(encodedValue.replaceAll('+', ' ')).trim();
      if (value !== '') {
        parameters.set(name, value);
      }
    }
  } catch {
    return undefined;
  }
  return parameters;
}

/** Returns undefined when `url` is not a link that Holdall defines. */
export function parseAppLink(url: string): AppLink | undefined {
  const [, host = '', segment, query = ''] = APP_URL.exec(url) ?? [];
  const routeName = host.toLowerCase();
  if (segment === undefined) {
    const tabName = TAB_NAMES.find((name) => name.toLowerCase() === routeName);
    return tabName && { type: 'tab', tabName };
  }
  if (routeName === 'card') {
    return { type: 'card', cardId: segment };
  }
  const template = routeName === 'new' ? findTemplate(segment) : undefined;
  const parameters = parseQuery(query);
  return template && parameters && { type: 'newCard', template, parameters };
}
