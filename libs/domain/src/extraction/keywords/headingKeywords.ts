import { compileKeywords, compileWholeWords } from './compileKeywords';
import { RECEIPT_TITLES } from './receiptKeywords';

export const LEGAL_FORM = compileKeywords({
  en: 'ltd, limited, llc, llp, inc, plc, corp, corporation, pty, pte, pvt, enterprise, trading',
  de: 'gmbh, ag, kg, ohg, e.k.',
  fr: 'sarl, sas, eurl, s.a.',
  es: 's.l., s.a., s.l.u.',
  it: 's r l, s.p.a, snc, s.n.c',
  nl: 'b.v., bv, n.v., vof',
  any: 'sdn bhd, sdn, bhd, berhad, s/b, a/s, sp. z o.o., ltda',
});

/** Text in front of the name: "Welcome to". */
export const NAME_INTRODUCTION = compileKeywords({
  en: `welcome to, thank you for shopping at, thanks for shopping at, thank you for choosing,
    thank you for visiting, thank you for dining at, sold by, seller:, supplier:`,
  de: 'willkommen bei, willkommen im, ihren einkauf bei, verkauft von',
  fr: 'bienvenue chez, vendu par',
  es: 'bienvenido a, bienvenidos a, vendido por',
  it: 'benvenuti da, benvenuti al, venduto da',
  nl: 'welkom bij, verkocht door',
});

/** Words of the titles, greetings and transaction data that share the heading with the name. */
export const BOILERPLATE = compileKeywords(RECEIPT_TITLES, {
  en: `welcome, thank, copy, duplicate, reprint, customer, cashier, server, order, check, date, tel, phone:, fax,
    for shopping, survey, feedback, chance, please, your, number, reg no, co no, co reg, company no, vat, gst, page, dear`,
  de: 'willkommen, danke, vielen dank, kopie, kunde, datum, telefon, tisch, seite, öffnungszeiten',
  fr: 'bienvenue, merci de, copie, client, caisse, serveur, caissier, sur place',
  es: 'bienvenido, gracias, copia, fecha, teléfono, cif, nif',
  it: 'benvenut, grazie, p.iva, tavolo',
  nl: 'welkom, bedankt, klant, adres, pagina',
});

export const STREET_WORD = compileWholeWords({
  en: 'street, st, road, rd, avenue, ave, blvd, lane, drive, dr, hwy, highway, suite, floor, level, lot, no',
  de: 'straße, strasse, str, platz, weg, allee',
  fr: 'rue, boulevard, bd, place, route',
  es: 'calle, avenida, avda, paseo, plaza',
  it: 'via, viale, piazza, corso',
  nl: 'straat, laan, plein, postbus',
  any: 'jalan, jln, rua',
});
