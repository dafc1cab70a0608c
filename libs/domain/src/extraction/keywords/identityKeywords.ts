import type { IdentityDocumentType } from '../extraction';
import { compileWholeWords, type KeywordTable } from './compileKeywords';

/** In order of precedence: a visa or a permit also prints the word "passport". */
export const IDENTITY_TITLES: readonly { type: IdentityDocumentType; title: RegExp }[] = [
  {
    type: 'drivingLicence',
    title: compileWholeWords({
      en: 'driving licence, driving license, driver license, driver licence, driver s license, driver s licence',
      de: 'führerschein, führerausweis',
      fr: 'permis de conduire',
      es: `permiso de conducción, permiso de conducir, licencia de conducir, licencia para conducir,
        licencia de conducción, licencia nacional de conducir`,
      it: 'patente di guida',
      nl: 'rijbewijs',
    }),
  },
  {
    type: 'residencePermit',
    title: compileWholeWords({
      en: 'residence permit, residence card',
      de: 'aufenthaltstitel',
      fr: 'titre de séjour',
      es: 'permiso de residencia',
      it: 'permesso di soggiorno',
      nl: 'verblijfstitel, verblijfsdocument',
    }),
  },
  {
    type: 'visa',
    title: compileWholeWords({
      en: 'visa',
      de: 'visum',
      fr: 'visa',
      es: 'visado',
      it: 'visto',
      nl: 'visum',
    }),
  },
  {
    type: 'idCard',
    title: compileWholeWords({
      en: 'identity card, identification card',
      de: 'personalausweis, identitätskarte',
      fr: 'carte d identité, carte nationale d identité',
      es: 'documento nacional de identidad',
      it: 'carta di identità, carta d identità',
      nl: 'identiteitskaart',
    }),
  },
  {
    type: 'passport',
    title: compileWholeWords({
      en: 'passport',
      de: 'reisepass',
      fr: 'passeport',
      es: 'pasaporte',
      it: 'passaporto',
      nl: 'paspoort',
    }),
  },
];

const DOCUMENT_NUMBER: KeywordTable = {
  en: `licence number, licence no, license number, license no, lic no, lic, dln, dl no, dl,
    passport number, passport no, document number, document no`,
  de: 'führerscheinnummer, pass nr, ausweisnummer',
  fr: 'numéro de permis, n de permis, passeport n, n du document',
  es: 'número de licencia, no de licencia, licencia no, pasaporte no',
  it: 'numero patente, patente n, passaporto n',
  nl: 'rijbewijsnummer, documentnummer',
};

const EXPIRY_DATE: KeywordTable = {
  en: 'date of expiry, expiry date, expiration date, expiry, expires, exp, valid until, valid to, valid till',
  de: 'gültig bis, ablaufdatum',
  fr: 'date d expiration, expire le, valable jusqu au',
  es: 'válido hasta, fecha de caducidad, validez, vigencia, vencimiento',
  it: 'data di scadenza, scadenza',
  nl: 'geldig tot',
};

const BIRTH_DATE: KeywordTable = {
  en: 'date of birth, birth date, dob',
  de: 'geburtsdatum, geburtstag',
  fr: 'date de naissance, né le, née le',
  es: 'fecha de nacimiento',
  it: 'data di nascita',
  nl: 'geboortedatum',
};

const FAMILY_NAME: KeywordTable = {
  en: 'surname, family name, last name, ln',
  de: 'nachname, familienname',
  fr: 'nom',
  es: 'apellidos',
  it: 'cognome',
  nl: 'achternaam, naam',
};

const GIVEN_NAMES: KeywordTable = {
  en: 'given names, given name, first names, first name, forenames, fn',
  de: 'vornamen, vorname',
  fr: 'prénoms, prénom',
  es: 'nombre',
  it: 'nome',
  nl: 'voornamen, voornaam',
};

export const DOCUMENT_NUMBER_LABEL = compileWholeWords(DOCUMENT_NUMBER);
export const EXPIRY_DATE_LABEL = compileWholeWords(EXPIRY_DATE);
export const BIRTH_DATE_LABEL = compileWholeWords(BIRTH_DATE);
export const FAMILY_NAME_LABEL = compileWholeWords(FAMILY_NAME);
export const GIVEN_NAMES_LABEL = compileWholeWords(GIVEN_NAMES);
export const ANY_IDENTITY_LABEL = compileWholeWords(
  DOCUMENT_NUMBER,
  EXPIRY_DATE,
  BIRTH_DATE,
  FAMILY_NAME,
  GIVEN_NAMES,
);
