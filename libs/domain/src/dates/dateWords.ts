import { foldText } from '../text/foldText';

// Words are in foldText form, in English, German, French, Spanish, Italian and Dutch.

const MONTH_NAMES = [
  'january jan januar janner janvier janv enero ene gennaio gen januari',
  'february feb febr februar fevrier fevr fev febrero febbraio februari',
  'march mar marz maerz mrz mars marzo maart mrt maa',
  'april apr avril avr abril abr aprile',
  'may mai mayo maggio mag mei',
  'june jun juni juin junio giugno giu',
  'july jul juli juillet juil julio luglio lug',
  'august aug aout aou agosto ago augustus',
  'september sep sept septembre septiembre setiembre settembre set',
  'october oct oktober okt octobre octubre ottobre ott',
  'november nov novembre noviembre',
  'december dec dezember dez decembre diciembre dicembre dic',
];

const WEEKDAY_NAMES = [
  'monday mon montag mo lundi lun lunes lunedi maandag ma',
  'tuesday tue tues dienstag di mardi mar martes martedi dinsdag',
  'wednesday wed mittwoch mi mercredi mer miercoles mie mercoledi woensdag wo',
  'thursday thu thur thurs donnerstag do jeudi jeu jueves jue giovedi gio donderdag',
  'friday fri freitag fr vendredi ven viernes vie venerdi vrijdag vr',
  'saturday sat samstag sa samedi sam sabado sab sabato zaterdag za',
  'sunday sun sonntag so dimanche dim domingo dom domenica zondag zo',
];

/** Maps a month's name or abbreviation to its number, 1 to 12. */
export const MONTH_NUMBER_BY_NAME: ReadonlyMap<string, number> = new Map(
  MONTH_NAMES.flatMap((names, index) => names.split(' ').map((name) => [name, index + 1] as const)),
);

export const WEEKDAY_WORDS: ReadonlySet<string> = new Set(WEEKDAY_NAMES.join(' ').split(' '));

/** Ordinal suffixes, articles, prepositions and unit markers: "the 3rd of", "3 de", "3월", "2030 г.". */
export const DATE_STOP_WORDS: ReadonlySet<string> = new Set(
  'st nd rd th the of on er le am den der de del el o il e ste op 年 月 日 년 월 일 г r'
    .split(' ')
    .map(foldText),
);

/** English ordinals as dictation writes them; the day is the index plus one. */
export const ORDINAL_WORDS: readonly string[] = [
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth',
  'fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth twentyfirst',
  'twentysecond twentythird twentyfourth twentyfifth twentysixth twentyseventh twentyeighth',
  'twentyninth thirtieth thirtyfirst',
].flatMap((line) => line.split(' '));
