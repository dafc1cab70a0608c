import { compileKeywords, compileWholeWords, type KeywordTable } from './compileKeywords';

export const POLICY_KEYWORD = compileKeywords({
  en: 'policy, insurance, insured, contract, agreement, membership, subscription',
  de: 'versicherung, vertrag, police',
  fr: 'assurance, contrat, abonnement',
  es: 'póliza, seguro, contrato',
  it: 'polizza, assicura, contratto',
  nl: 'polis, verzekering, overeenkomst',
});

const POLICY_TITLES: KeywordTable = {
  en: 'policy, schedule, certificate, renewal, summary, agreement, contract, policyholder, identification card, declarations',
  de: 'versicherungsschein, versicherungsnehmer, vertragsbestätigung, vertrag',
  fr: 'attestation, conditions particulières, avis d échéance, contrat',
  es: 'póliza, condiciones particulares, certificado, contrato, tomador',
  it: 'polizza, certificato, contratto, contraente',
  nl: 'polisblad, polis, overeenkomst, verzekeringnemer',
};

const PROVIDER: KeywordTable = {
  en: 'insurer, provider, supplier, underwritten by, provided by, issued by, landlord',
  de: 'versicherer, anbieter, vermieter',
  fr: 'assureur, fournisseur, bailleur',
  es: 'aseguradora, asegurador, proveedor',
  it: 'assicuratore, fornitore',
  nl: 'verzekeraar, aanbieder, leverancier',
};

const POLICY_NUMBER: KeywordTable = {
  en: `policy number, policy no, policy #, policy:, policy ref, policy reference, policy id, contract number,
    contract no, agreement number, agreement no, certificate number, certificate no`,
  de: `versicherungsschein nummer, versicherungsschein nr, versicherungsnummer, versicherungs nr,
    policennummer, police nr, vertrags nummer, vertrags nr`,
  fr: `numéro de police, n de police, no de police, police n, police no, numéro de contrat, numéro du contrat,
    n de contrat, no de contrat, n contrat, contrat n, contrat no`,
  es: `número de póliza, n de póliza, no de póliza, no póliza, n póliza, póliza n, póliza no, póliza número,
    número de contrato, no de contrato, n de contrato`,
  it: 'numero di polizza, numero polizza, n polizza, polizza n, polizza nr, numero contratto, contratto n',
  nl: 'polis nummer, polis nr, contractnummer, contract nr',
};

/** Read only when the document has no policy or contract number. */
const ACCOUNT_NUMBER: KeywordTable = {
  en: 'membership number, membership no, member id, customer number, account number, account no',
  de: 'mitgliedsnummer, kundennummer, kunden nr',
  fr: 'numéro d adhérent, numéro client, n client',
  es: 'número de socio, número de cliente',
  it: 'codice cliente, numero cliente',
  nl: 'lidnummer, klantnummer',
};

const RENEWAL_DATE: KeywordTable = {
  en: `renewal date, renewal, renews on, renews, renew on, expiry date, expiration date, expiry, expires,
    end date, ends, valid until, valid to`,
  de: 'hauptfälligkeit, verlängerung, verlängert sich, ablaufdatum, ablauf, vertragsende, vertragsablauf, versicherungsablauf, versicherungsende, gültig bis',
  fr: 'échéance, renouvellement, date d expiration, date de fin, valable jusqu au',
  es: 'renovación, vencimiento, fecha de fin, válido hasta, válida hasta',
  it: 'rinnovo, scadenza, valida fino al, valido fino al',
  nl: 'verlengingsdatum, verlengdatum, prolongatiedatum, contractvervaldatum, vervaldatum, einddatum, geldig tot',
};

const COVER_PERIOD: KeywordTable = {
  en: 'period, term, cover from, valid from',
  de: 'laufzeit, vertragslaufzeit, versicherungsdauer, versicherungszeitraum',
  fr: 'période, durée, valable du',
  es: 'periodo, vigencia, duración',
  it: 'periodo, durata, validità',
  nl: 'looptijd, periode, verzekeringsperiode',
};

export const PROVIDER_LABEL = compileWholeWords(PROVIDER);
export const POLICY_NUMBER_LABEL = compileWholeWords(POLICY_NUMBER);
export const ACCOUNT_NUMBER_LABEL = compileWholeWords(ACCOUNT_NUMBER);
export const RENEWAL_DATE_LABEL = compileWholeWords(RENEWAL_DATE);
export const COVER_PERIOD_LABEL = compileWholeWords(COVER_PERIOD);
export const ANY_POLICY_LABEL = compileWholeWords(
  POLICY_TITLES,
  PROVIDER,
  POLICY_NUMBER,
  ACCOUNT_NUMBER,
  RENEWAL_DATE,
  COVER_PERIOD,
);
