import { glossary, keyOf } from '../values/text';

export type Direction = 'out' | 'in';

const WORDS = glossary<Direction>({
  out: `debit, dbit, dr, db, d, out, outflow, outgoing, expense, expenses, exp, transfer-out, neutral, withdrawal,
    Soll, S, Ausgang, Ausgabe, Belastung, af, debet, dépense, cargo, gasto, uscita, addebito, débito, despesa,
    obciążenie, wydatek`,
  in: `credit, crdt, cr, c, in, inflow, incoming, income, deposit, refund, transfer-in, Haben, H, Eingang, Einnahme,
    Gutschrift, bij, kredit, k, recette, revenu, abono, ingreso, entrata, accredito, crédito, receita, uznanie,
    wpływ`,
});

export function directionOf(word: string): Direction | undefined {
  if (word === '-') return 'out';
  return word === '+' ? 'in' : WORDS.get(keyOf(word));
}
