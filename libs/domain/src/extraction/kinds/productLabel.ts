import {
  ANY_PRODUCT_LABEL,
  BRAND_LABEL,
  MODEL_LABEL,
  PRODUCT_TYPE_LABEL,
  SERIAL_NUMBER_LABEL,
} from '../keywords/productKeywords';
import type { ParsedDocument } from '../parseDocument';
import { findIssuerName } from '../values/findIssuerName';
import { findLabelledCode, findLabelledText } from '../values/findLabelledText';
import type { KindReading } from './kindReading';

/** An electrical rating and the text after it: " 220-240V 50Hz". */
const RATING_SUFFIX = / (?:AC ?)?\d{2,3}(?:[-/]\d{2,3})? ?(?:V|Hz)(?![a-z\d]).*$/;
const DIGIT = /\d/;

export function readProductLabel({ rows }: ParsedDocument): KindReading {
  const anyLabel = ANY_PRODUCT_LABEL;
  const brand =
    findLabelledText(rows, { label: BRAND_LABEL, anyLabel }) ?? findIssuerName(rows, anyLabel);
  const [model, serialNumber] = [
    findLabelledText(rows, { label: MODEL_LABEL, anyLabel }) ??
      findLabelledCode(rows, { label: PRODUCT_TYPE_LABEL, anyLabel }),
    findLabelledCode(rows, { label: SERIAL_NUMBER_LABEL, anyLabel }),
  ].map((detail) => detail && { ...detail, value: detail.value.replace(RATING_SUFFIX, '') });
  const hasModelCode =
    DIGIT.test(model?.value ?? '') && rows.some((row) => MODEL_LABEL.test(row.foldedText));
  return {
    details: { brand, model, serialNumber },
    isMatch: serialNumber !== undefined || hasModelCode,
  };
}
