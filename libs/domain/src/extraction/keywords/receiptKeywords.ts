import { compileKeywords, compileWholeWords } from './compileKeywords';

export const RECEIPT_TITLE = compileKeywords({
  en: 'receipt, invoice, bill, cash bill, cash sale, guest check, order confirmation',
  de: 'rechnung, quittung, kassenbon, beleg, bon',
  fr: 'facture, ticket, reçu',
  es: 'factura, recibo, tique',
  it: 'fattura, scontrino, ricevuta, documento commerciale',
  nl: 'factuur, kassabon, kwitantie',
});

export const PURCHASE_DATE_LABEL = compileKeywords({
  en: 'invoice date, purchase date, date of purchase, receipt date, issue date, date of issue',
  de: 'rechnungsdatum, kaufdatum, belegdatum',
  fr: 'date de facture, date de facturation, date d achat',
  es: 'fecha de factura, fecha factura, fecha de compra, fecha de emisión',
  it: 'data fattura, data documento, data di acquisto',
  nl: 'factuur datum, aankoopdatum',
});

/** Words beside a date that is not the day of the purchase. */
export const UNRELATED_DATE_LABEL = compileKeywords({
  en: 'due, due date, exp, expir, valid, until, thru, before, return, warranty, ends, since, arrival',
  de: 'fällig, gültig, bis, zahlbar',
  fr: 'échéance, valable, jusqu, avant',
  es: 'vencimiento, hasta, caduca',
  it: 'scadenza, entro, fino',
  nl: 'vervaldatum, geldig, uiterlijk',
});

export const RETURN_KEYWORD = compileKeywords({
  en: 'return, refund, exchange, money back, change your mind',
  de: 'rückgabe, umtausch, widerruf, zurückgeben',
  fr: 'retour, échang, rembours',
  es: 'devoluci, devolver, cambios, reembolso',
  it: 'reso, resi, restitu, rimborso, cambio merce, cambi, recesso',
  nl: 'retour, ruilen, bedenktijd',
});

export const WARRANTY_KEYWORD = compileKeywords({
  en: 'warranty, guarantee',
  de: 'garantie, gewährleistung',
  fr: 'garanti',
  es: 'garantía',
  it: 'garanzia',
  nl: 'garantie',
});

export const DURATION_UNITS = {
  day: compileWholeWords({
    en: 'day, days',
    de: 'tag, tage, tagen, tägiges',
    fr: 'jour, jours',
    es: 'día, días',
    it: 'giorno, giorni, gg',
    nl: 'dag, dagen',
  }),
  week: compileWholeWords({
    en: 'week, weeks',
    de: 'woche, wochen',
    fr: 'semaine, semaines',
    es: 'semana, semanas',
    it: 'settimana, settimane',
    nl: 'week, weken',
  }),
  month: compileWholeWords({
    en: 'month, months, mths',
    de: 'monat, monate, monaten',
    fr: 'mois',
    es: 'mes, meses',
    it: 'mese, mesi',
    nl: 'maand, maanden',
  }),
  year: compileWholeWords({
    en: 'year, years, yr, yrs',
    de: 'jahr, jahre, jahren',
    fr: 'an, ans, année, années',
    es: 'año, años',
    it: 'anno, anni',
    nl: 'jaar, jaren',
  }),
};

/** The counts that terms spell out, in folded form. */
export const NUMBER_WORDS: Readonly<Record<number, string>> = {
  1: 'one ein eine einem einer un une uno una een',
  2: 'two zwei deux dos due twee',
  3: 'three drei trois tres tre drie',
  4: 'four vier quatre cuatro quattro',
  5: 'five funf cinq cinco cinque vijf',
  6: 'six sechs seis sei zes',
  7: 'seven sieben sept siete sette zeven',
  8: 'eight acht huit ocho otto',
  10: 'ten zehn dix diez dieci tien',
  14: 'fourteen vierzehn quatorze catorce quattordici veertien',
  15: 'fifteen funfzehn quinze quince quindici vijftien',
  30: 'thirty dreisig dreissig trente treinta trenta dertig',
  60: 'sixty sechzig soixante sesenta sessanta zestig',
  90: 'ninety neunzig noventa novanta negentig',
};
