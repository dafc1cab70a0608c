import { compileKeywords, compileWholeWords } from './compileKeywords';

export const LEGAL_FORM = compileKeywords({
  en: 'ltd, limited, llc, llp, inc, plc, corp, corporation, pty, pte, pvt, enterprise, trading',
  de: 'gmbh, ag, kg, ohg, e.k., e.u., ug, gbr',
  fr: 'sarl, sas, s.a.s, sasu, eurl, s.a.',
  es: 's.l., s.a., s.l.u.',
  it: 's r l, s.p.a, spa, snc, s.n.c',
  nl: 'b.v., bv, n.v., vof',
  any: 'sdn bhd, sdn, bhd, berhad, s/b, a/s, sp. z o.o., ltda, lda, s.r.o, aps, oy',
});

/** Text in front of the name: "Welcome to". */
export const NAME_INTRODUCTION = compileKeywords({
  en: `welcome to, for shopping at, for shopping with, for choosing, for visiting, for dining at,
    for ordering from, receipt from, sold by, seller:, supplier:`,
  de: 'willkommen bei, willkommen im, ihren einkauf bei, verkauft von',
  fr: 'bienvenue chez, bienvenue à, bienvenue au, vendu par',
  es: 'bienvenido a, bienvenidos a, vendido por',
  it: 'benvenuti da, benvenuti al, venduto da',
  nl: 'welkom bij, verkocht door',
});

/** Parts of the titles, greetings and transaction data that share the heading with the name. */
export const BOILERPLATE = compileKeywords({
  en: `receipt, invoice, cash bill, cash sale, guest check, confirmation, welcome, thank, duplicate,
    reprint, customer, cashier, tel, phone:, fax, survey, feedback, chance to, please, for shopping,
    number, reg no, co no, co reg, company no, vat, gst, abn, return, refund,
    original for, date of, date due, due date`,
  de: 'rechnung, quittung, kassenbon, beleg, willkommen, danke, vielen dank, datum, öffnungszeiten',
  fr: 'facture, ticket de caisse, bienvenue, merci de, caisse, serveur, caissier, sur place',
  es: 'factura, boleta, recibo, bienvenido, gracias, fecha, cif, nif',
  it: 'fattura, scontrino, ricevuta, documento commerciale, benvenut, grazie, p.iva',
  nl: 'factuur, kassabon, kasticket, welkom, bedankt, pagina',
});

/** Words that are a title or a label on their own, but also occur in names: "Copy Corner". */
export const HEADING_LABEL = compileWholeWords({
  en: 'bill, sale, cash, copy, order, check, table, server, store, date, page, phone, from',
  de: 'bon, kopie, kunde, kasse, tisch, seite, telefon',
  fr: 'ticket, reçu, vente, copie, client, téléphone',
  es: 'tique, venta, copia, mesa, teléfono',
  it: 'vendita, tavolo, cliente',
  nl: 'klant, tafel, kassa, adres',
});

/** Starts a line that addresses the customer, and a few names: "Mr Minute". */
export const SALUTATION = compileWholeWords({
  en: 'mr, mrs, ms, miss, dear, hi, hello',
  de: 'herr, herrn, frau, sehr geehrte, sehr geehrter, hallo',
  fr: 'monsieur, madame, mme, bonjour',
  es: 'sr, sra, estimado, estimada, hola',
  it: 'sig, spett le, gentile, egregio',
  nl: 'dhr, mevr, de heer, mevrouw, geachte, beste',
});

/** Kinds of business, which tell a name from a slogan, a town or a stray word. */
export const TRADE_WORD = compileKeywords({
  en: 'restaurant, cafe, hotel, bakery, pharmacy, supermarket, hardware, electronics, insurance',
  de: 'gasthaus, bäckerei, apotheke, baumarkt, buchhandlung, versicherung',
  fr: 'brasserie, boulangerie, pharmacie, supermarché, librairie, assurances, mutuelle',
  es: 'panadería, farmacia, supermercado, ferretería, librería, seguros',
  it: 'ristorante, trattoria, pizzeria, supermercato, ferramenta, assicurazioni',
  nl: 'bakkerij, apotheek, supermarkt, bouwmarkt, boekhandel, verzekeringen',
});

/** Heads the customer's own name and address on an invoice. */
export const RECIPIENT_LABEL = compileKeywords({
  en: 'bill to, billed to, ship to, sold to, deliver to, billing address, shipping address, delivery address',
  de: 'rechnungsadresse, rechnungsanschrift, lieferadresse, lieferanschrift',
  fr: 'adresse de facturation, adresse de livraison, facturé à:',
  es: 'dirección de facturación, dirección de envío, facturar a',
  it: 'indirizzo di fatturazione, indirizzo di spedizione, destinatario',
  nl: 'factuuradres, afleveradres, bezorgadres',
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
