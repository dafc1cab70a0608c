import { addCalendarDays, type CalendarDate } from '@holdall/domain';

export interface SampleCard {
  templateId: string;
  title: string;
  /** Stored values by field key. */
  values: Record<string, string>;
  notes?: string;
}

/** An invented household. Its dates are relative to `today`, so every badge is always present. */
export function listHouseholdCards(today: CalendarDate): SampleCard[] {
  function addDays(dayCount: number): CalendarDate {
    return addCalendarDays(today, dayCount);
  }
  return [
    {
      templateId: 'contact',
      title: 'Plumber',
      values: { name: 'Dara Quinn', phone: '0113 496 0172' },
    },
    {
      templateId: 'refill',
      title: 'Printer ink',
      values: { partType: '305 XL black', fits: 'Study printer' },
    },
    {
      templateId: 'paint',
      title: 'Hallway paint',
      values: { room: 'Hallway', colour: 'Harbour Mist', finish: 'Eggshell' },
    },
    {
      templateId: 'meter',
      title: 'Water meter',
      values: {
        utility: 'Water',
        meterNumber: '20W-771204',
        shutOffLocation: 'Under the kitchen sink',
      },
    },
    {
      templateId: 'router',
      title: 'Wi-Fi router',
      values: { networkName: 'Lindqvist Home', model: 'Linkwell AX30', serialNumber: 'SN-4409-B' },
    },
    {
      templateId: 'bodyMeasurements',
      title: 'Jonas’s measurements',
      values: { height: '184 cm', chest: '102 cm', waist: '86 cm', inseam: '84 cm' },
    },
    {
      templateId: 'giftIdea',
      title: 'Ideas for Dad',
      values: { person: 'Dad', ideas: 'Bird feeder, wool socks', budget: '60.00' },
    },
    { templateId: 'shoeSize', title: 'Leo’s shoes', values: { size: 'EU 33 · UK 1' } },
    {
      templateId: 'policy',
      title: 'Breakdown cover',
      values: {
        provider: 'Roadmate',
        policyNumber: 'RM-220-8841',
        renewalDate: addDays(-9),
        price: '79.00',
      },
    },
    {
      templateId: 'receipt',
      title: 'Running shoes',
      values: {
        merchant: 'Northway Sports',
        purchaseDate: addDays(-26),
        total: '90.50',
        returnDate: addDays(4),
      },
    },
    {
      templateId: 'passport',
      title: 'Maya’s passport',
      values: {
        documentNumber: 'X4821907K',
        fullName: 'Maya Lindqvist',
        issuingCountry: 'Sweden',
        expiryDate: addDays(20),
      },
    },
    {
      templateId: 'homeInsurance',
      title: 'Home insurance',
      values: {
        provider: 'Harbour Mutual',
        policyNumber: 'HM-5520-193',
        renewalDate: addDays(66),
        premium: '312.40',
      },
    },
    {
      templateId: 'boiler',
      title: 'Boiler',
      values: { model: 'Calor 30i', nextServiceDate: addDays(82), engineer: 'Dara Quinn' },
    },
    {
      templateId: 'car',
      title: 'Family car',
      values: {
        model: 'Norra Estate 2.0',
        registration: 'YD21 KLM',
        tyreSize: '225/50 R17',
        inspectionDate: addDays(150),
        nextServiceDate: addDays(245),
      },
    },
    {
      templateId: 'appliance',
      title: 'Dishwasher',
      values: {
        brand: 'Halden',
        model: 'DW-600',
        serialNumber: 'SN-4471',
        purchaseDate: addDays(-221),
        price: '449.99',
        warrantyEndDate: addDays(510),
      },
      notes: 'Clean the filter once a month. Salt goes in the left-hand cap.',
    },
    {
      templateId: 'passport',
      title: 'Jonas’s passport',
      values: {
        documentNumber: 'X7730415B',
        fullName: 'Jonas Lindqvist',
        issuingCountry: 'Sweden',
        expiryDate: addDays(1540),
      },
    },
  ];
}

/** Cards with a title of the maximum length and values that cannot wrap at a space. */
export function listLongContentCards(today: CalendarDate): SampleCard[] {
  return [
    {
      templateId: 'homeInsurance',
      title:
        'Buildings, contents and accidental damage insurance for the holiday cottage at Llanfairpwllgwyngyll, including the annex',
      values: {
        provider: 'The Northern Counties Mutual Assurance and Provident Society of Great Britain',
        policyNumber: 'NCMAPS00912345678901234567890123456789012345',
        renewalDate: addCalendarDays(today, 12),
        premium: '9999999999999.99',
      },
      notes: 'The excess doubles when the cottage is empty for more than thirty days. '.repeat(8),
    },
    {
      templateId: 'appliance',
      title: '冷蔵庫の保証書と取扱説明書'.repeat(9),
      values: { model: 'Kühlgefrierkombinationsgerät'.repeat(3) },
    },
  ];
}
