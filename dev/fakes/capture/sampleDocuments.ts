import type { ImageSize, RecognizedLine } from '@holdall/domain';

interface SampleLine extends RecognizedLine {
  frame: NonNullable<RecognizedLine['frame']>;
  isBold: boolean;
}

/** An invented document. Its picture is drawn from `lines`, so the frames always match it. */
interface SampleDocument {
  imageSize: ImageSize;
  paperColor: string;
  inkColor?: string;
  /** SVG elements behind the text. */
  artwork: string;
  lines: SampleLine[];
}

/** The advance of a monospace character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

function buildLine(text: string, left: number, top: number, fontSize: number): SampleLine {
  const width = Math.round(text.length * fontSize * CHARACTER_WIDTH_RATIO);
  return { text, frame: { left, top, width, height: fontSize }, isBold: false };
}

function buildBoldLine(text: string, left: number, top: number, fontSize: number): SampleLine {
  return { ...buildLine(text, left, top, fontSize), isBold: true };
}

const receipt: SampleDocument = {
  imageSize: { width: 900, height: 1000 },
  paperColor: '#FFFFFF',
  artwork:
    '<path d="M70 262H830M70 600H830M70 730H830" stroke="#94A3B8" stroke-width="3" stroke-dasharray="12 10"/>',
  lines: [
    buildBoldLine('NORTHWAY SPORTS', 198, 80, 56),
    buildLine('12 Mill Road, Leeds', 199, 175, 44),
    buildLine('14/12/2026', 70, 305, 44),
    buildLine('15:42', 698, 305, 44),
    buildLine('Trail runner', 70, 415, 44),
    buildLine('84.00', 698, 415, 44),
    buildLine('Socks', 70, 510, 44),
    buildLine('6.50', 724, 510, 44),
    buildBoldLine('TOTAL', 70, 642, 44),
    buildBoldLine('£90.50', 672, 642, 44),
    buildLine('Return within 30 days', 173, 810, 44),
  ],
};

const passport: SampleDocument = {
  imageSize: { width: 1250, height: 880 },
  paperColor: '#E8F0F4',
  artwork: `<rect x="60" y="180" width="290" height="400" rx="16" fill="#C5D3DF"/>
    <circle cx="205" cy="340" r="82" fill="#7C93A8"/>
    <path d="M75 580a130 135 0 0 1 260 0z" fill="#7C93A8"/>
    <rect y="690" width="1250" height="190" fill="#F8FAFC"/>`,
  lines: [
    buildBoldLine('PASSPORT', 60, 60, 54),
    buildBoldLine('SWEDEN', 400, 60, 54),
    buildLine('Passport No.', 920, 50, 24),
    buildBoldLine('X5530218C', 920, 85, 42),
    buildLine('Surname', 400, 180, 24),
    buildBoldLine('LINDQVIST', 400, 215, 42),
    buildLine('Given names', 400, 290, 24),
    buildBoldLine('LEO', 400, 325, 42),
    buildLine('Date of birth', 400, 400, 24),
    buildBoldLine('14 JUN 2017', 400, 435, 42),
    buildLine('Date of expiry', 400, 510, 24),
    buildBoldLine('22 MAR 2031', 400, 545, 42),
    buildLine('P<SWELINDQVIST<<LEO<<<<<<<<<<<<<<<<<<<<<<<<<', 57, 725, 43),
    buildLine('X5530218C7SWE1706147M3103223<<<<<<<<<<<<<<00', 57, 795, 43),
  ],
};

const productLabel: SampleDocument = {
  imageSize: { width: 1100, height: 760 },
  paperColor: '#E5E7EB',
  artwork: `<rect x="28" y="28" width="1044" height="704" rx="24" fill="none" stroke="#334155" stroke-width="5"/>
    <path d="M80 630H700" stroke="#0F172A" stroke-width="100" stroke-dasharray="6 8 14 6 4 12 10 5 18 7"/>`,
  lines: [
    buildBoldLine('HALDEN', 80, 75, 84),
    buildLine('Washing machine', 80, 185, 40),
    buildLine('Model: WM-8400', 80, 290, 48),
    buildLine('Serial No: HW26-558201', 80, 375, 48),
    buildLine('220-240V 50Hz 2100W', 80, 475, 36),
  ],
};

const policy: SampleDocument = {
  imageSize: { width: 1000, height: 1400 },
  paperColor: '#FFFFFF',
  artwork: `<rect width="1000" height="36" fill="#1D4ED8"/>
    <path d="M80 900H920M80 960H920M80 1020H860M80 1130H920M80 1190H920M80 1250H600" stroke="#E2E8F0" stroke-width="16"/>`,
  lines: [
    buildBoldLine('Fernhill Insurance', 80, 120, 62),
    buildLine('Pet insurance policy schedule', 80, 220, 38),
    buildLine('Policy number: FH-7731-406', 80, 380, 40),
    buildLine('Policyholder: Maya Lindqvist', 80, 470, 40),
    buildLine('Start date: 18 October 2026', 80, 560, 40),
    buildLine('Renewal date: 18 October 2027', 80, 650, 40),
    buildLine('Annual premium: £214.80', 80, 740, 40),
  ],
};

const note: SampleDocument = {
  imageSize: { width: 900, height: 900 },
  paperColor: '#FEF3C7',
  artwork:
    '<path d="M60 270H840M60 420H840M60 570H840M60 720H840" stroke="#E7CF8B" stroke-width="3"/>',
  lines: [
    buildLine('Spare key is with', 80, 195, 58),
    buildLine('Priya next door', 80, 345, 58),
    buildLine('Green bin on Fridays', 80, 495, 58),
  ],
};

const blank: SampleDocument = {
  imageSize: { width: 1000, height: 1400 },
  paperColor: '#FFFFFF',
  artwork: '',
  lines: [],
};

const passportCover: SampleDocument = {
  imageSize: { width: 880, height: 1250 },
  paperColor: '#6B1F2E',
  inkColor: '#E9C877',
  artwork: `<g fill="none" stroke="#E9C877" stroke-width="10"><circle cx="440" cy="620" r="170"/>
    <ellipse cx="440" cy="620" rx="75" ry="170"/><path d="M280 560H600M280 680H600"/></g>`,
  lines: [buildBoldLine('SWEDEN', 278, 240, 90), buildBoldLine('PASSPORT', 248, 920, 80)],
};

const passportStamps: SampleDocument = {
  imageSize: { width: 880, height: 1250 },
  paperColor: '#E8F0F4',
  inkColor: '#33518A',
  artwork: `<g fill="none" stroke="#33518A" stroke-width="8">
    <rect x="90" y="290" width="470" height="260" rx="40"/><circle cx="560" cy="860" r="200"/></g>`,
  lines: [
    buildLine('VISAS', 365, 150, 50),
    buildBoldLine('TORONTO', 178, 345, 70),
    buildLine('ARRIVAL', 224, 450, 48),
    buildBoldLine('OSAKA', 455, 785, 70),
    buildLine('ENTRY', 488, 890, 48),
  ],
};

export const SAMPLE_DOCUMENTS = {
  receipt,
  passport,
  productLabel,
  policy,
  note,
  blank,
  passportCover,
  passportStamps,
};

export type SampleName = keyof typeof SAMPLE_DOCUMENTS;

export const SAMPLE_NAMES = Object.keys(SAMPLE_DOCUMENTS) as SampleName[];

function drawLine({ text, frame, isBold }: SampleLine): string {
  const baseline = frame.top + frame.height * 0.85;
  return `<text x="${frame.left}" y="${baseline}" font-size="${frame.height}"
    textLength="${frame.width}" font-weight="${isBold ? 700 : 400}">${text.replaceAll('<', '&lt;')}</text>`;
}

/** Returns the document's picture as an SVG data URI. */
export function drawSampleDocument(sampleName: SampleName): string {
  const {
    imageSize,
    paperColor,
    inkColor = '#1E293B',
    artwork,
    lines,
  } = SAMPLE_DOCUMENTS[sampleName];
  const { width, height } = imageSize;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <rect width="100%" height="100%" fill="${paperColor}"/>${artwork}
    <g font-family="monospace" fill="${inkColor}">${lines.map(drawLine).join('')}</g></svg>`;
  const binaryText = String.fromCharCode(...new TextEncoder().encode(svg));
  return `data:image/svg+xml;base64,${btoa(binaryText)}`;
}
