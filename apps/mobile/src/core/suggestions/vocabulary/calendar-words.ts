// Comma-separated lists in English, German, French, Spanish, Italian, Portuguese and Dutch.

export const MONTH_NAMES: readonly string[] = [
  'january, jan, januar, jänner, janvier, janv, enero, ene, gennaio, gen, janeiro, januari',
  'february, feb, februar, février, févr, fév, febrero, febbraio, fevereiro, februari',
  'march, mar, märz, maerz, mrz, mars, marzo, março, maart, maa, mrt',
  'april, apr, avril, avr, abril, abr, aprile',
  'may, mai, mayo, maggio, mag, maio, mei',
  'june, jun, juni, juin, junio, giugno, giu, junho',
  'july, jul, juli, juillet, juil, julio, luglio, lug, julho',
  'august, aug, août, aoû, agosto, ago, augustus',
  'september, sept, sep, septembre, septiembre, setiembre, settembre, set, setembro',
  'october, oct, oktober, okt, octobre, octubre, ottobre, ott, outubro, out',
  'november, nov, novembre, noviembre, novembro',
  'december, dec, dezember, dez, décembre, diciembre, dic, dicembre, dezembro',
];

export const NUMBER_WORDS: Readonly<Record<number, string>> = {
  1: 'one, for a, ein, eine, einem, einen, eines, un, une, uno, una, um, uma, een',
  2: 'two, zwei, deux, dos, due, dois, duas, twee',
  3: 'three, drei, trois, tres, tre, drie',
  4: 'four, vier, quatre, cuatro, quattro, quatro',
  5: 'five, fünf, cinq, cinco, cinque, vijf',
  6: 'six, sechs, seis, sei, zes',
  7: 'seven, sieben, sept, siete, sette, sete, zeven',
  8: 'eight, acht, huit, ocho, otto, oito',
  9: 'nine, neun, neuf, nueve, nove, negen',
  10: 'ten, zehn, dix, diez, dieci, dez, tien',
  12: 'twelve, zwölf, douze, doce, dodici, doze, twaalf',
  14: 'fourteen, vierzehn, quatorze, catorce, quattordici, catorze, veertien',
  15: 'fifteen, fünfzehn, quinze, quince, quindici, vijftien',
  18: 'eighteen, achtzehn, dix-huit, dieciocho, diciotto, dezoito, achttien',
  20: 'twenty, zwanzig, vingt, veinte, venti, vinte, twintig',
  21: 'twenty-one',
  24: 'twenty-four, vierundzwanzig, vingt-quatre, veinticuatro, ventiquattro, vinte e quatro',
  25: 'twenty-five',
  28: 'twenty-eight',
  30: 'thirty, dreißig, trente, treinta, trenta, trinta, dertig',
  36: 'thirty-six, trente-six, treinta y seis, trinta e seis',
  45: 'forty-five',
  48: 'forty-eight',
  60: 'sixty, sechzig, soixante, sesenta, sessanta, sessenta, zestig',
  90: 'ninety, neunzig, quatre-vingt-dix, noventa, novanta, negentig',
};

export const DURATION_UNIT_NAMES = {
  days: 'day, days, calendar days, tag, tage, tagen, tägiges, jour, jours, día, días, giorni, gg, dagen',
  weeks: `week, weeks, woche, wochen, semaine, semaines, semana, semanas, settimana, settimane,
    weken`,
  months: `month, months, mth, mths, mo, monat, monate, monaten, monats, mois, mes, meses, mese, mesi,
    maand, maanden`,
  years: `year, years, yr, yrs, jahr, jahre, jahren, jahres, jährige, an, ans, année, années, año,
    años, anno, anni, jaar`,
};

/** These follow the unit. Working days depend on local holidays, so they give no deadline. */
export const WORKING_DAY_QUALIFIERS = 'ouvrés, ouvrables, hábiles, laborables, lavorativi, úteis';
