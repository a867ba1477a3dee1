import type { Vocabulary } from '../phrase-matcher';

export type DateWordRole =
  /** Labels an expiry date by itself. */
  | 'expiry'
  /** Has other meanings, so it counts only before a month, or as the whole label of a date. */
  | 'ambiguousExpiry'
  /** Labels the last day for a return by itself. */
  | 'returnDeadline'
  /** Labels the end of whatever precedes it: "valid until", "returns until", "closed until". */
  | 'end'
  /** Labels a deadline only after a `return`word. */
  | 'due'
  /** Joins the two dates of a range. */
  | 'connector'
  | 'start'
  | 'issue'
  | 'purchase'
  | 'delivery'
  /** Introduces a period of validity, as dates or as a duration. */
  | 'validity'
  /** Names something that expires. */
  | 'subject'
  | 'warranty'
  | 'return'
  /** Labels a date that is not a deadline, beside it or above it. */
  | 'otherDate'
  /** Cancels the label before it, and shows that a date or duration after it is not a deadline. */
  | 'unrelated'

  /** Adds no distance between a label and its value. */
  | 'filler';

export const ENGLISH_DATE_WORDS: Vocabulary<DateWordRole> = {
  expiry: `expir*, expiry, expiration, expires, exp, policy renewal, paid through, entry before,
    last day of stay, date of expiry, expiry date, date of expiration, expiration date, exp date,
    expires on, valid until, valid thru, valid till, valid through, valid to, good thru,
    good through, good until, validity, not valid after, void after, invalid after, use by, used by,
    use before, not use after, discard after, best before, best by, bbe, redeem by, redeemed by,
    redeem before, enter before, enter by, not arrive after, renewal date, renewal due, for renewal,
    next renewal, renews, renew on, renew by, renew before, renewed by, renewed before,
    last day of cover, last day of coverage, last date to arrive, stay until, must leave,
    terminates, terminate on, termination date, 4b exp, last date of arrival, last date of entry,
    latest date of entry, must depart by, not valid for travel after, valid before`,
  ambiguousExpiry: 'renewal, bb, end date',
  returnDeadline: `return by, return deadline, returns deadline, last day to return,
    last day for return, last day for returns, last return date, last day to exchange`,
  end: `until, till, til, through, thru, to, up to, up to and including, end, ends, ending,
    end date, ceases, closes, lapses`,
  due: 'by, before, no later than',
  connector: 'and',
  start: `from, start, starts, starting, begins, beginning, commences, commencing, commencement,
    inception, effective, eff, since, not valid before, not valid until`,
  issue: 'issue, issued, iss, date of issue, issue date, date of grant, granted, 4a iss',
  purchase: `purchase, purchased, bought, sold, date of sale, sale date, order date, ordered,
    order placed, invoice date, receipt date, transaction date`,
  delivery: 'delivery, delivered, installed, installation',
  validity: 'valid, term, in force, in effect, redeemable, good for, covered for',
  subject: `policy, insurance, insured, cover, covered, coverage, effective, lease, tenancy,
    contract, agreement, membership, subscription, permit, licence, license, visa, certificate,
    certification, registration, voucher, coupon, gift card, pass, season ticket, plan, admit,
    admitted, permitted, leave to remain, leave to enter, permitted to remain, good`,
  warranty: 'warranty, warranted, warrants, guarantee, guaranteed, protection plan',
  return: `return, returns, returned, returnable, return policy, returns policy, refund, refunds,
    refundable, refund policy, exchange, exchanges, exchanged, exchange policy, money back,
    money back guarantee`,
  otherDate: 'birth, born, dob, printed, revised, manufactured, mfg, mfd, departure, arrival',
  unrelated: `stay, signed, age, aged, under 18, under 19, under 21, appointment, visit, meeting,
    depart, departs, flight, seat, check in, check out, travel dates, pay, payable, payment,
    instalment, due, billing, statement, expected, closed, open, processed, credited, take, takes,
    allow, register, claim, claims, extend, notice, reminder, sent, must be valid, no expiry,
    no expiration, not expire, never expires, none, n/a, not applicable, never, indefinite,
    unlimited, lifetime, permanent, cancelled, canceled, revoked, further notice, return to work,
    return to school, return to clinic, return to the clinic, follow up`,
  filler: `date, of, the, on, at, is, in, for, this, your, will, be, or, and, am, pm, hrs, hours,
    noon, midnight, standard time, local time, dd, mm, yy, yyyy, month, year, monday, tuesday,
    wednesday, thursday, friday, saturday, sunday, mon, tue, wed, thu, fri, sat, sun, shall,
    place of birth, place of issue, issued by, proof of purchase, boarding pass,
    cancellation policy, privacy policy, by visa, visa debit, school term, spring term,
    summer term, autumn term, fall term`,
};

/** The field numbers of a driving licence in the European format. */
const LICENCE_FIELD_NUMBERS: Vocabulary<DateWordRole> = {
  issue: '4a',
  subject: '4a',
  end: '4b',
  ambiguousExpiry: '4b',
};

const GERMAN_DATE_WORDS: Vocabulary<DateWordRole> = {
  expiry: `gültig bis, ablauf, ablaufdatum, verfall, verfallsdatum, verfalldatum, verfällt,
    läuft ab, läuft am, gültigkeit, gültigkeitsdauer, gültigkeitsende, versicherungsende,
    versicherungsablauf, vertragsende, vertragsablauf, laufzeitende, mietende, garantieende, mhd`,
  ambiguousExpiry: 'enddatum',
  end: 'bis, ende, endet, enddatum',
  start: 'ab, vom, beginn, beginnt, versicherungsbeginn, vertragsbeginn, mietbeginn',
  issue: 'ausgestellt, ausstellungsdatum, ausstellung',
  purchase: 'kauf, kaufdatum, gekauft, rechnungsdatum, bestelldatum, belegdatum',
  delivery: 'lieferung, lieferdatum, geliefert',
  validity: `gültig, gueltig, gilt, einlösbar, haltbar, verwendbar, verw, verbrauchen, befristet,
    laufzeit, vertragslaufzeit, giiltig`,
  subject: `versicherung, versicherungsschutz, versicherungsdauer, versicherungszeitraum, vertrag,
    mietvertrag, mietverhältnis, mitgliedschaft, gutschein, führerschein`,
  warranty: 'garantie, garantiezeit, herstellergarantie, gewährleistung',
  return: 'rückgabe, rückgaberecht, rückgabefrist, umtausch, umtauschrecht, widerrufsrecht',
  otherDate: 'geburtstag, geburtsdatum, geboren',
  unrelated: `termin, zahlbar, zahlung, fällig, geschlossen, kündigung, kündigungsfrist,
    unbefristet, auf widerruf`,
  filler: 'datum, zum, den, der, des, die, das, ist, von, uhr, einschl, einschließlich',
};

const FRENCH_DATE_WORDS: Vocabulary<DateWordRole> = {
  expiry: `date d'expiration, date d'expir, expire le, validité, échéance, péremption,
    utiliser avant, consommer avant, de préférence avant, date limite d'utilisation, dlc`,
  returnDeadline: 'date limite de retour',
  end: "jusqu'au, jusqu'à, jusqu'en, au, fin, termine",
  due: 'avant',
  start: "du, à partir du, à compter du, date d'effet, prise d'effet, début",
  issue: 'délivrance, délivré, délivrée, émission, émis',
  purchase: 'achat, acheté, date de facture',
  delivery: 'livraison, livré',
  validity: 'valable, valide, utilisable, consommer',
  subject: 'assurance, couverture, contrat, bail, abonnement, adhésion, permis',
  warranty: 'garantie, garanti',
  return: 'retour, retours, échange, échanges, remboursement, remboursé',
  otherDate: 'naissance, né le, née le',
  unrelated: 'rendez-vous, paiement, payer, fermé, préavis, illimitée',
  filler: 'le, la, de, est, en',
};

const SPANISH_DATE_WORDS: Vocabulary<DateWordRole> = {
  expiry: `válido hasta, caducidad, caduca, vencimiento, vence, venc, vto, fecha de expiración,
    expira el, validez, vigencia, consumir antes, preferentemente antes, fecha de renovación`,
  ambiguousExpiry: 'cad',
  returnDeadline: 'fecha límite de devolución',
  end: 'hasta, al, fin, finaliza, finalización, termina',
  due: 'antes',
  connector: 'a',
  start: 'desde, inicio, efecto',
  issue: 'expedición, expedido, emisión, emitido',
  purchase: 'compra, fecha de factura',
  delivery: 'entrega, entregado',
  validity: 'válido, válida, vigente',
  subject: 'póliza, seguro, cobertura, contrato, permiso, licencia',
  warranty: 'garantía',
  return: 'devolución, devoluciones, devolver, cambios',
  otherDate: 'nacimiento',
  unrelated: 'cita, pago, pagar, cerrado, no caduca, sin caducidad, permanente, indefinida',
  filler: 'fecha, el, del, las, día, horas',
};

const ITALIAN_DATE_WORDS: Vocabulary<DateWordRole> = {
  expiry:
    'scadenza, scade, scad, validità, consumarsi entro, preferibilmente entro, utilizzare entro',
  end: "fino, sino, al, all', data di fine, termine",
  due: 'entro',
  connector: 'alle',
  start: 'dal, decorrenza, inizio',
  issue: 'rilascio, rilasciato, rilasciata, emissione',
  purchase: 'acquisto, acquistato',
  delivery: 'consegna, consegnato',
  validity: 'valido, valida, utilizzabile',
  subject: 'polizza, assicurazione, copertura, contratto, abbonamento, permesso, patente',
  warranty: 'garanzia',
  return: 'reso, resi, restituzione, recesso, rimborso, cambio merce',
  otherDate: 'nascita, nato, nata',
  unrelated: 'appuntamento, pagamento, pagare, chiuso, illimitata',
  filler: 'data, di, il, ore, dalle',
};

const PORTUGUESE_DATE_WORDS: Vocabulary<DateWordRole> = {
  expiry: 'válido até, validade, vencimento, data de expiração, expira em, caducidade, vigência',
  ambiguousExpiry: 'val',
  end: 'até, fim, término',
  issue: 'emissão, expedição',
  subject: 'apólice, carta de condução',
  return: 'devolução, devoluções, troca, trocas',
  otherDate: 'nascimento',
  unrelated: 'consulta, fechado, vitalício, indeterminada',
  filler: 'do, da, em',
};

const DUTCH_DATE_WORDS: Vocabulary<DateWordRole> = {
  expiry: 'geldig tot, vervaldatum, vervalt, verloopt, verloopdatum, afloopdatum, geldigheid, tht',
  ambiguousExpiry: 'einddatum',
  end: 'tot, t/m, tot en met, einddatum, eindigt',
  due: 'voor, uiterlijk',
  start: 'van, vanaf, ingangsdatum, begindatum, startdatum',
  issue: 'afgifte, afgiftedatum, afgegeven, uitgifte',
  purchase: 'aankoop, aankoopdatum, gekocht, factuurdatum',
  delivery: 'levering, leverdatum, geleverd',
  validity: 'geldig, houdbaar, looptijd',
  subject: `polis, verzekering, verzekeringsperiode, dekking, huurovereenkomst, lidmaatschap,
    rijbewijs, ingangsdatum`,
  warranty: 'garantietermijn, fabrieksgarantie',
  return: 'retourneren, ruilen, bedenktijd',
  otherDate: 'geboortedatum',
  unrelated: 'afspraak, betalen, betaling, gesloten, opzegtermijn, onbepaalde, onbeperkt',
  filler: 'op, het',
};

/** The vocabularies of documents that print the day before the month. */
export const DAY_FIRST_DATE_WORDS: readonly Vocabulary<DateWordRole>[] = [
  LICENCE_FIELD_NUMBERS,
  GERMAN_DATE_WORDS,
  FRENCH_DATE_WORDS,
  SPANISH_DATE_WORDS,
  ITALIAN_DATE_WORDS,
  PORTUGUESE_DATE_WORDS,
  DUTCH_DATE_WORDS,
];
