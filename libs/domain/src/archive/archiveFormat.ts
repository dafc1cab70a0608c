import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import { attachmentSchema, type Attachment } from '../attachments/attachment';
import { cardSchema, type Card } from '../cards/card';
import {
  BUILT_IN_CATEGORIES,
  categorySchema,
  OTHER_CATEGORY,
  type Category,
} from '../cards/categories';
import { getLocalDate } from '../dates/calendarDate';
import { hasDuplicate } from '../hasDuplicate';
import { packChoicesSchema, type PackChoices } from '../packs/packChoices';
import { reminderSchema, type Reminder } from '../reminders/reminder';
import { settingsSchema, type Settings } from '../settings/settings';
import { addFailureReason, BackupError } from './backupError';

const FORMAT_VERSION = 1;

type ArchiveDocumentName = 'manifest.json' | 'cards.json' | 'reminders.json';

/** "attachments/0b0e3c5e-7d0c-4c53-9d53-0f6f0c1d2e3f.jpg". Lower case, as a volume may ignore case. */
const ATTACHMENT_ENTRY_PATH = /^attachments\/[a-z\d-]{1,64}\.[a-z\d]{1,8}$/;

/** What an export or a backup holds. The ZIP entry of an attachment is named by its `localPath`. */
export interface VaultContent extends PackChoices {
  cards: Card[];
  attachments: Attachment[];
  reminders: Reminder[];
  customCategories: Category[];
  settings: Settings;
}

export interface Archive extends VaultContent {
  createdAt: string;
}

const formatSchema = z.object({ app: z.literal('holdall'), formatVersion: z.int().positive() });

const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  customCategories: z.array(categorySchema.extend({ builtIn: z.literal(false) })),
  ...packChoicesSchema.shape,
  settings: settingsSchema,
});

const cardsSchema = z.array(z.looseObject({ id: z.string() }));

const cardEntrySchema = cardSchema.omit({ deletedAt: true }).extend({
  attachments: z.array(
    attachmentSchema.extend({ localPath: z.string().regex(ATTACHMENT_ENTRY_PATH) }),
  ),
});

const remindersSchema = z.array(reminderSchema);

export function getExportFileName(now: Date): string {
  return `holdall-export-${getLocalDate(now)}.zip`;
}

/** Keeps the cards that satisfy `predicate`, with their attachments and reminders. */
export function filterVaultCards(
  vault: VaultContent,
  predicate: (card: Card) => boolean,
): VaultContent {
  const cards = vault.cards.filter(predicate);
  const cardIds = new Set(cards.map((card) => card.id));
  return {
    ...vault,
    cards,
    attachments: vault.attachments.filter(({ cardId }) => cardIds.has(cardId)),
    reminders: vault.reminders.filter(({ cardId }) => cardIds.has(cardId)),
  };
}

function encodeDocument(value: unknown): Uint8Array {
  return utf8fromStringLoose(`${JSON.stringify(value, null, 2)}\n`);
}

export function encodeArchive({
  cards,
  attachments,
  reminders,
  ...manifest
}: Archive): Record<ArchiveDocumentName, Uint8Array> {
  const attachmentsByCardId = new Map(cards.map((card): [string, Attachment[]] => [card.id, []]));
  for (const attachment of attachments) {
    attachmentsByCardId.get(attachment.cardId)?.push(attachment);
  }
  return {
    'manifest.json': encodeDocument({ app: 'holdall', formatVersion: FORMAT_VERSION, ...manifest }),
    'cards.json': encodeDocument(
      cards.map((card) => ({ ...card, attachments: attachmentsByCardId.get(card.id) })),
    ),
    'reminders.json': encodeDocument(reminders),
  };
}

function decodeDocument<Value>(bytes: Uint8Array, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(utf8toString(bytes)));
  } catch (error) {
    throw new BackupError('damaged', 'An archive document is invalid', { cause: error });
  }
}

/** The error has the `cardId`, so that a failed backup can name the card. */
function parseCardEntry(entry: { id: string }): z.infer<typeof cardEntrySchema> {
  const { data, error } = cardEntrySchema.safeParse(entry);
  if (error) {
    throw new BackupError('damaged', 'A card is invalid', { cardId: entry.id, cause: error });
  }
  return data;
}

function assertSupportedFormat(manifestBytes: Uint8Array): void {
  const { data, error } = formatSchema.safeParse(decodeDocument(manifestBytes, z.unknown()));
  if (error) {
    throw addFailureReason(error, 'notAnArchive');
  }
  if (data.formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'newerFormat',
      `Unsupported formatVersion ${data.formatVersion}; maximum is ${FORMAT_VERSION}`,
    );
  }
}

function assertUnique<Item>(
  typeName: string,
  items: Item[],
  propertyName: keyof Item & string,
): void {
  if (hasDuplicate(items, propertyName)) {
    throw new BackupError('damaged', `The archive has a duplicate ${typeName}.${propertyName}`);
  }
}

function assertValidReferences({ cards, attachments, reminders }: VaultContent): void {
  assertUnique('card', cards, 'id');
  assertUnique('reminder', reminders, 'id');
  assertUnique('attachment', attachments, 'id');
  assertUnique('attachment', attachments, 'localPath');
  const cardIds = new Set(cards.map(({ id }) => id));
  const orphan = [...attachments, ...reminders].find(({ cardId }) => !cardIds.has(cardId));
  if (orphan) {
    throw new BackupError('damaged', `Record ${orphan.id} has the unknown cardId ${orphan.cardId}`);
  }
}

/** Validates untrusted documents. The version is checked first: a newer format may lack the others. */
export async function decodeArchive(
  readDocument: (name: ArchiveDocumentName) => Promise<Uint8Array>,
): Promise<Archive> {
  const manifestBytes = await readDocument('manifest.json');
  assertSupportedFormat(manifestBytes);
  const manifest = decodeDocument(manifestBytes, manifestSchema);
  const categories = [...BUILT_IN_CATEGORIES, ...manifest.customCategories];
  assertUnique('category', categories, 'id');
  const categoryIds = categories.map(({ id }) => id);

  const cardEntries = decodeDocument(await readDocument('cards.json'), cardsSchema).map(
    parseCardEntry,
  );
  const archive = {
    ...manifest,
    cards: cardEntries.map(({ attachments, ...card }) =>
      categoryIds.includes(card.categoryId) ? card : { ...card, categoryId: OTHER_CATEGORY.id },
    ),
    attachments: cardEntries.flatMap((card) => card.attachments),
    reminders: decodeDocument(await readDocument('reminders.json'), remindersSchema),
  };
  assertValidReferences(archive);
  return archive;
}
