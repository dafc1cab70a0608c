import { compileKeywords } from './compileKeywords';

export const AMOUNT_DUE_LABEL = compileKeywords({
  en: `grand total, amount due, amt due, balance due, total due, to pay, total payable, amount payable,
    nett total, rounded total, total rounded, after rounding, after adj, final total, invoice total, order total`,
  de: 'zu zahlen, gesamtbetrag, rechnungsbetrag, endbetrag, gesamtsumme, endsumme, zahlbetrag',
  fr: 'à payer, total ttc, montant ttc, total dû, montant dû, total général',
  es: 'a pagar, importe total, total factura, gran total',
  it: 'da pagare, totale complessivo, totale documento, totale fattura',
  nl: 'te betalen, totaalbedrag, factuur totaal, factuurbedrag, eindtotaal',
  any: 'att betala, å betale, do zapłaty',
});

export const TOTAL_LABEL = compileKeywords({
  en: 'total, tot, totl, ttl, tl, balance, bal, due',
  de: 'summe, gesamt',
  fr: 'total',
  es: 'total',
  it: 'totale',
  nl: 'totaal',
  any: 'summa, suma, sum, razem, i alt, yhteensä, celkem, toplam, jumlah, tota1, t0tal, totai',
});

export const GENERIC_AMOUNT_LABEL = compileKeywords({
  en: 'amount, amt, sale, purchase',
  de: 'betrag, brutto',
  fr: 'montant',
  es: 'importe',
  it: 'importo',
  nl: 'bedrag',
});

export const SUBTOTAL_LABEL = compileKeywords({
  en: 'sub total, sub ttl, subtl, subtot, excl, excluding, exclusive, before, net total, total net, gross',
  de: 'zwischensumme, netto, exkl, ohne mwst',
  fr: 'sous total, ht, hors taxe',
  es: 'subtotal, base imponible, sin iva',
  it: 'subtotale, imponibile',
  nl: 'subtotaal, exclusief',
});

export const TAX_LABEL = compileKeywords({
  en: 'tax, taxes, sales tax, total tax, tax total, vat, total vat, gst, total gst, hst, pst, sst',
  de: 'mwst, ust, steuer',
  fr: 'tva, tps, tvq',
  es: 'iva, impuesto',
  it: 'iva, imposta',
  nl: 'btw',
});

/** Makes "Total incl. VAT" a total, although it names the tax. */
export const TAX_INCLUSIVE_QUALIFIER = compileKeywords({
  en: 'inc, incl, total inc, inclusive, including, with, after',
  de: 'inkl, inklusive, mit',
  fr: 'ttc, comprise',
  es: 'incluido, con',
  it: 'inclusa, compresa',
  nl: 'inclusief',
});

/** Makes "Total includes VAT of" a tax, although it names the total. */
export const TAX_SHARE_QUALIFIER = compileKeywords({
  en: 'includes, included in, of which',
  de: 'enthält, enthalten, davon',
  fr: 'dont',
  es: 'incluye, cuota',
  it: 'di cui',
  nl: 'waarvan',
});

export const SURCHARGE_LABEL = compileKeywords({
  en: 'tip, gratuity, service, svc, shipping, delivery, surcharge',
  de: 'trinkgeld, versand',
  fr: 'pourboire, livraison',
  es: 'propina, envío',
  it: 'mancia, servizio, spedizione',
  nl: 'fooi, verzendkosten',
});

export const ROUNDING_LABEL = compileKeywords({
  en: 'round, rnd, adj, adjustment',
  de: 'rundung',
  fr: 'arrondi',
  es: 'redondeo',
  it: 'arrotondamento',
  nl: 'afronding',
});

export const CASH_LABEL = compileKeywords({
  en: 'cash, cash tend, tend, tender, paid, total paid, amount paid, payment, received',
  de: 'bar, bargeld, gegeben, bezahlt',
  fr: 'espèces, reçu, payé, règlement',
  es: 'efectivo, entregado, entrega, pagado, su pago',
  it: 'contanti, contante, pagato, pagamento',
  nl: 'contant, kontant, betaald, ontvangen',
});

export const PAYMENT_CARD_LABEL = compileKeywords({
  en: 'card, credit, debit, contactless, eftpos',
  de: 'karte, girocard, ec, bankomat, twint',
  fr: 'carte, cb, interac',
  es: 'tarjeta',
  it: 'carta, bancomat, elettronico',
  nl: 'pin, pinnen, bankpas, bancontact',
  any: 'visa, master, maestro, amex, american express',
});

export const CHANGE_LABEL = compileKeywords({
  en: 'change, chng, cg',
  de: 'rückgeld, zurück, wechselgeld',
  fr: 'rendu, monnaie',
  es: 'cambio, vuelto, a devolver, devolución',
  it: 'resto',
  nl: 'wisselgeld, terug',
});

export const DISCOUNT_LABEL = compileKeywords({
  en: 'discount, disc, saving, saved, coupon, voucher, promotion',
  de: 'rabatt, gespart, ersparnis, nachlass',
  fr: 'remise, réduction, économie',
  es: 'descuento, ahorro',
  it: 'sconto, sconti, risparmi',
  nl: 'korting, voordeel',
});

/** Counts and balances that are no part of the payment. */
export const UNRELATED_AMOUNT_LABEL = compileKeywords({
  en: 'points, suggested, remaining, card balance, previous balance, total qty, total quantity, number of',
  de: 'punkte, guthaben, anzahl',
  fr: 'fidélité, cagnotte, nombre d',
  es: 'puntos',
  it: 'punti, pezzi',
  nl: 'punten, aantal',
});
