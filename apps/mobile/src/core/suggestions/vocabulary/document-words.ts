import type { DocumentType } from '../../documents/document';
import type { Vocabulary } from '../phrase-matcher';

// Comma-separated lists in English, German, French, Spanish, Italian, Portuguese and Dutch.

/** What a document of each type calls itself. */
export const DOCUMENT_NAMES: Vocabulary<DocumentType> = {
  passport: 'passport, reisepass, passeport, pasaporte, passaporto, passaporte, paspoort',
  id: `identity card, identification card, id card, driving licence, driver license, driver's license,
    driver licence, driver's licence, learner permit, residence permit, residence card, student card,
    personalausweis, führerschein, aufenthaltstitel, carte d'identité, carte nationale d'identité,
    permis de conduire, titre de séjour, documento nacional de identidad, permiso de conducción,
    licencia de conducir, carta di identità, carta d'identità, patente di guida,
    permesso di soggiorno, cartão de cidadão, carta de condução, carteira de habilitação,
    carteira nacional de habilitação, identiteitskaart, rijbewijs`,
  receipt: `receipt, invoice, cash bill, order confirmation, kassenbon, kassenzettel, quittung, rechnung,
    ticket de caisse, facture, reçu, recibo, factura, scontrino, ricevuta, fattura, fatura, kassabon,
    factuur`,
  insurance: `insurance, insurance id card, policy schedule, versicherung, versicherungsschein,
    hausratversicherung, haftpflichtversicherung, assurance, seguro, póliza, assicurazione, polizza,
    apólice, verzekering, polisblad`,
  contract: `contract, agreement, lease, vertrag, mietvertrag, arbeitsvertrag, kaufvertrag, contrat,
    contrato, contratto, overeenkomst, huurovereenkomst, arbeidsovereenkomst`,
  warranty: `warranty, guarantee, garantie, garantiekarte, garantieschein, garantía, garanzia,
    garantiebewijs`,
  medical: `prescription, vaccination, immunisation, immunization, medical, discharge summary,
    test results, lab report, referral, rezept, impfpass, arztbrief, befund, ordonnance, receta,
    vacunación, ricetta, referto, receita, vacinação, vaccinatie`,
  travel: `boarding pass, itinerary, e-ticket, booking confirmation, train ticket, visitor visa,
    tourist visa, schengen, bordkarte, fahrkarte, visum, carte d'embarquement, tarjeta de embarque,
    visado, carta d'imbarco, cartão de embarque, instapkaart`,
};

/** Words that are typical of each type, but do not decide it alone. */
export const TYPICAL_WORDS: Vocabulary<DocumentType> = {
  id: 'nationality, date of birth, dob, surname, given names',
  receipt: `total, subtotal, vat, gst, tax, cash, cashier, change, card, qty, thank you, summe, mwst, tva,
    ttc, iva, totale, totaal, btw`,
  insurance: `policy, policy number, policy period, policyholder, insured, insurer, premium, cover,
    coverage, excess, deductible, versicherungsnehmer, assuré, asegurado, assicurato, segurado`,
  contract:
    'landlord, tenant, employer, employee, parties, hereby, rent, vermieter, mieter, locataire',
  warranty: 'serial number, model, defects, parts and labour, parts and labor, seriennummer',
  medical: `patient, doctor, dr, clinic, hospital, pharmacy, diagnosis, dose, tablets, mg, vaccine,
    dental, praxis, médecin, paciente, paziente, huisarts`,
  travel: `visa, flight, passenger, gate, seat, depart, departure, arrival, hotel, check in, check out,
    entries, duration of stay, flug, vuelo, volo, vlucht`,
};

export const FIELD_LABELS: Vocabulary<
  'numbered' | 'reference' | 'numberSign' | 'number' | 'surname' | 'givenNames' | 'boilerplate'
> = {
  /** Labels the document's number, usually before a `numberSign`. */
  numbered: `passport, document, policy, licence, license, permit, visa, id, certificate, contract,
    agreement, receipt, invoice, inv, member, membership, ticket, warranty, pass, passeport, police,
    contrat, facture, pasaporte, documento, póliza, contrato, factura, passaporto, polizza,
    contratto, fattura, passaporte, apólice, fatura, polis, factuur, rechnung`,
  /** Labels the document's number by itself. */
  number: `dl, dln, dni, passnummer, ausweisnummer, dokumentennummer, versicherungsnummer,
    versicherungsscheinnummer, vertragsnummer, rechnungsnummer, documentnummer, polisnummer,
    factuurnummer`,
  /** Labels a number that identifies the document if it has none of its own. */
  reference: `reference, ref, booking, confirmation, order, serial, s/n, patient, seriennummer, référence,
    referencia, riferimento, kenmerk`,
  numberSign: 'no, n, nr, num, number, nummer, numéro',
  surname: 'surname, last name, family name, ln, nachname, nom, apellidos, cognome, apelido, naam',
  givenNames: `given names, given name, first name, forenames, fn, vornamen, vorname, prénoms, prénom,
    nombre, nombres, nome, voornamen`,
  /** Begins a line that names neither the issuer nor the document's number. */
  boilerplate: `welcome, thank you, thanks, customer copy, copy, duplicate, original, page, date, tel,
    phone, www, dear, private, confidential, willkommen, bienvenue, bienvenido, benvenuti, welkom,
    tax id, vat id, gst id, terminal id, merchant id, store id, cashier id`,
};
