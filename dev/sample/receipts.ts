import { toDecimalText } from '@fairpenny/core/money';
import sharp from 'sharp';
import { postReceipt } from '../../frontend/src/shared/photos/transfer';
import type { SampleGroups } from './groups';

interface Bill {
  heading: [shop: string, address: string];
  items: [name: string, amountMinor: number][];
}

/** Each adds up to one of the sample expenses. */
const BILLS: Bill[] = [
  {
    heading: ['IZAKAYA HOTARU', 'Pontocho, Kyoto'],
    items: [
      ['6 Draft beer', 3900],
      ['2 Edamame', 760],
      ['1 Sashimi platter', 3200],
      ['12 Yakitori', 2880],
      ['2 Gyoza', 1160],
      ['2 Agedashi tofu', 1240],
      ['2 Karaage', 1560],
      ['2 Warm sake', 2300],
      ['4 Matcha ice cream', 1760],
    ],
  },
  {
    heading: ['LINDEN MARKET', '14 Linden Street'],
    items: [
      ['Sourdough loaf', 420],
      ['4 Oat milk', 796],
      ['Free-range eggs', 389],
      ['Coffee beans 1 kg', 1699],
      ['Olive oil', 949],
      ['Vine tomatoes', 358],
      ['Mountain cheese', 742],
      ['3 Pasta', 537],
      ['Salmon fillets', 1198],
      ['Apples 2 kg', 478],
      ['Basmati rice', 697],
    ],
  },
];

const LINE = 46;
const totalOf = ({ items }: Bill): number => items.reduce((sum, [, amountMinor]) => sum + amountMinor, 0);

/** A photo of a till receipt that lies slightly askew on a table. */
function drawTillReceipt(bill: Bill, currency: string, date: string): Promise<Buffer> {
  let y = 130;
  const text = (content: string, x: number, anchor: string, extra = ''): string =>
    `<text x="${x}" y="${y}" text-anchor="${anchor}" ${extra}>${content}</text>`;
  const nextLine = (draw: () => string): string => ((y += LINE), draw());
  const centred = (content: string, extra?: string): string =>
    nextLine(() => text(content, 500, 'middle', extra));
  const rule = (): string =>
    nextLine(() => `<path d="M170 ${y - 10}H830" stroke="#555" stroke-width="2" stroke-dasharray="10 8"/>`);
  const priced = (name: string, amountMinor: number, extra?: string): string =>
    nextLine(
      () => text(name, 170, 'start', extra) + text(toDecimalText(amountMinor, currency), 830, 'end', extra),
    );

  const print = [
    centred(bill.heading[0], 'font-size="54" font-weight="bold"'),
    centred(bill.heading[1]),
    centred(`${date} 19:42`),
    rule(),
    ...bill.items.map(([name, amountMinor]) => priced(name, amountMinor)),
    rule(),
    priced(`TOTAL ${currency}`, totalOf(bill), 'font-size="40" font-weight="bold"'),
    priced('Card', totalOf(bill)),
    rule(),
    centred('Thank you!'),
  ];
  const height = y + 190;
  const paper = `M120 80${'l10 -10l10 10'.repeat(38)}V${height - 90}${'l-10 10l-10 -10'.repeat(38)}Z`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="${height}">
    <rect width="100%" height="100%" fill="#7a5a40"/>
    <g transform="rotate(${-1500 / height} 500 ${height / 2})" font-family="monospace" font-size="30" fill="#2b2b30">
      <path d="${paper}" transform="translate(8 10)" fill="#000" opacity="0.25"/>
      <path d="${paper}" fill="#fbf9f3"/>
      ${print.join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function addReceipts({ expenses, mara, jonas, priya }: SampleGroups): Promise<void> {
  for (const bill of BILLS) {
    const expense = expenses.find(({ amountMinor }) => amountMinor === totalOf(bill));
    const device = [mara, jonas, priya].find(({ userId }) => userId === expense?.createdBy);
    if (!expense || !device) throw new Error(`No sample expense matches the bill from ${bill.heading[0]}`);

    const { scopeId, id: expenseId, currency, date } = expense;
    const photo = await device.store.edit((edit) =>
      edit.save('photos', { scopeId, expenseId, kind: 'image', name: '', storageKey: null }),
    );
    await device.sync();
    const picture = new Uint8Array(await drawTillReceipt(bill, currency, date));
    await postReceipt(device.api, new Blob([picture]), { groupId: scopeId, photoId: photo.id });
  }
}
