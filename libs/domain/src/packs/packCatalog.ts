import { isLimitReached } from '../limits/limits';
import { getTemplate } from '../templates';
import type { Pack, PackItem } from './pack';

interface PackDefinition extends Omit<Pack, 'free' | 'items'> {
  /** One entry per item, in checklist order. A template belongs to at most one pack. */
  reasonByTemplateId: Record<string, string>;
}

/** The free plan's pack limit covers the first entries. */
const PACK_DEFINITIONS: readonly PackDefinition[] = [
  {
    id: 'travel',
    name: 'Travel documents',
    description: 'What you need from booking to boarding.',
    categoryId: 'travel',
    reasonByTemplateId: {
      passport: 'Many countries turn you away with less than six months left on it.',
      travelInsurance: 'The policy number is the first thing a hospital abroad asks for.',
      visa: 'An electronic permit leaves no stamp to remind you when it runs out.',
      packingList: 'Write it once, and never leave the adapter behind again.',
    },
  },
  {
    id: 'home',
    name: 'Home & appliances',
    description: 'For when something leaks, beeps or breaks.',
    categoryId: 'home',
    reasonByTemplateId: {
      appliance: 'Repairs and recalls start with a label that’s usually round the back.',
      boiler: 'A missed yearly service can void the warranty.',
      meter: 'A burst pipe is a bad time to go looking for the stopcock.',
      smokeAlarm: 'The sensor wears out after about ten years, even if the test still beeps.',
      router: 'Support asks for the model just when you can’t get online to look it up.',
      paint: 'Touch up a scuff without guessing between forty shades of white.',
    },
  },
  {
    id: 'sizes',
    name: 'Sizes',
    description: 'Buy the right size first time, for everyone at home.',
    categoryId: 'sizes',
    reasonByTemplateId: {
      clothingSizes: 'Shop for someone without having to check their labels.',
      shoeSize: 'Children’s feet change every few months, and every brand fits differently.',
      bodyMeasurements: 'Size charts want measurements, and the tape is never nearby.',
      glasses: 'Replace a lost pair away from home, and know when the next test is due.',
      accessorySizes: 'The sizes you can’t ask for without spoiling the surprise.',
    },
  },
  {
    id: 'contracts',
    name: 'Contracts & policies',
    description: 'Know what renews when, while there’s still time to switch.',
    categoryId: 'contracts',
    reasonByTemplateId: {
      homeInsurance: 'After a flood or a fire, the paperwork may be gone too.',
      carInsurance: 'You need it at the roadside, and quotes are often lower weeks before renewal.',
      healthInsurance: 'Clinics ask for the policy number before they book you in.',
      phoneContract: 'The price often jumps on the day the minimum term ends.',
      energyContract: 'When a fixed deal ends, you’re usually moved to a dearer tariff.',
      tenancy: 'Giving notice or finding a new rate can take months.',
    },
  },
  {
    id: 'gifts',
    name: 'Gifts',
    description: 'Catch good ideas all year, and be ready on the day.',
    categoryId: 'gifts',
    reasonByTemplateId: {
      occasion: 'Two weeks’ warning is enough to order, wrap and post.',
      giftIdea: 'They mention it in March, and you need it in December.',
      preferences: 'Favourite flowers, authors and colours, and what never to buy again.',
      giftCard: 'A voucher in a drawer is money that quietly expires.',
    },
  },
  {
    id: 'ids',
    name: 'IDs',
    description: 'The numbers and dates that every form asks for.',
    categoryId: 'ids',
    reasonByTemplateId: {
      drivingLicence: 'The card expires long before your right to drive, and is easy to miss.',
      idCard: 'If your wallet goes missing, you need the number to report it.',
      healthCard: 'A new doctor or pharmacy finds your records by this number.',
      taxNumber: 'Every new job, bank and pension asks for it.',
    },
  },
];

function buildPackItem(packId: string, templateId: string, reason: string): PackItem {
  const { name, categoryId, icon, fields } = getTemplate(templateId);
  return {
    id: `${packId}.${templateId}`,
    packId,
    templateId,
    title: name,
    reason,
    categoryId,
    icon,
    templateFields: fields,
    requiredKeys: fields.filter((field) => field.required).map((field) => field.key),
  };
}

function buildPack({ reasonByTemplateId, ...pack }: PackDefinition, index: number): Pack {
  const items = Object.entries(reasonByTemplateId).map(([templateId, reason]) =>
    buildPackItem(pack.id, templateId, reason),
  );
  return { ...pack, free: !isLimitReached('packs', 'free', index), items };
}

export const PACKS: readonly Pack[] = PACK_DEFINITIONS.map(buildPack);

const PACK_ITEMS = PACKS.flatMap((pack) => pack.items);
const PACK_ITEM_BY_ID = new Map(PACK_ITEMS.map((item) => [item.id, item]));

export function findPackItem(packItemId: string | undefined): PackItem | undefined {
  return packItemId === undefined ? undefined : PACK_ITEM_BY_ID.get(packItemId);
}

/** Returns the item that a card made from `templateId` is linked to. */
export function findPackItemId(templateId: string | undefined): string | undefined {
  return PACK_ITEMS.find((item) => item.templateId === templateId)?.id;
}
