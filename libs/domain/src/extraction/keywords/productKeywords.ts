import { compileWholeWords, type KeywordTable } from './compileKeywords';

const BRAND: KeywordTable = {
  en: 'brand, brand name, manufacturer, manufactured by, made by',
  de: 'marke, hersteller',
  fr: 'marque, fabricant',
  es: 'marca, fabricante',
  it: 'marca, produttore',
  nl: 'merk, fabrikant',
};

const MODEL: KeywordTable = {
  en: 'model number, model name, model code, model no, model, mod, m/n',
  de: 'modellnummer, modell nr, modell, e nr',
  fr: 'numéro de modèle, n de modèle, modèle',
  es: 'número de modelo, modelo',
  it: 'modello',
  nl: 'modelnummer, model nr',
};

/** Read only when the label names no model. */
const PRODUCT_TYPE: KeywordTable = {
  en: 'type no, type, part number, part no, p/n, product code, product no',
  de: 'typ, artikelnummer, art nr',
  fr: 'référence, réf',
  es: 'tipo, referencia',
  it: 'tipo, codice prodotto',
  nl: 'typenummer',
};

const SERIAL_NUMBER: KeywordTable = {
  en: 'serial number, serial no, serial nr, serial, ser no, s/no, s/n, sn, s.n., service tag',
  de: 'seriennummer, serien nr, ser nr, fabrikationsnummer, fabr nr',
  fr: 'numéro de série, n de série, no de série, n série',
  es: 'número de serie, núm de serie, no serie',
  it: 'numero di serie, n di serie, matricola, seriale',
  nl: 'serienummer, serie nr',
};

const SPECIFICATION: KeywordTable = {
  en: 'made in, input, output, voltage, power, rating, warning, caution, imei, mac, version, fcc id, mfd',
  de: 'hergestellt in, spannung, leistung, achtung, baujahr, fd',
  fr: 'fabriqué en, tension, puissance, attention',
  es: 'hecho en, fabricado en, potencia',
  it: 'prodotto in, potenza, attenzione',
  nl: 'gemaakt in, vermogen, let op',
};

export const BRAND_LABEL = compileWholeWords(BRAND);
export const MODEL_LABEL = compileWholeWords(MODEL);
export const PRODUCT_TYPE_LABEL = compileWholeWords(PRODUCT_TYPE);
export const SERIAL_NUMBER_LABEL = compileWholeWords(SERIAL_NUMBER);
export const ANY_PRODUCT_LABEL = compileWholeWords(
  BRAND,
  MODEL,
  PRODUCT_TYPE,
  SERIAL_NUMBER,
  SPECIFICATION,
);
