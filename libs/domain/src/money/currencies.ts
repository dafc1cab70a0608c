/** ISO 4217 codes of circulating currencies. */
export const CURRENCY_CODES: readonly string[] = [
  'AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN',
  'BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL',
  'GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF',
  'KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR',
  'MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR',
  'SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD',
  'UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG',
].flatMap((line) => line.split(' '));

/** Lower-case abbreviations and dictated names that can accompany an amount. */
export const CURRENCY_WORDS: ReadonlySet<string> = new Set([
  ...CURRENCY_CODES.map((code) => code.toLowerCase()),
  ...'kr zł zl kč ft fr sfr lei rm rp rs r tl руб грн лв 円 元 원'.split(' '),
  ...'euro euros pound pounds dollar dollars franc francs franken yen rupee rupees'.split(' '),
  ...'peso pesos krona kronor krone kroner dólares dollari livres sterline'.split(' '),
]);
