import type { Language } from '@fairpenny/core/languages';

export const GUIDES: Record<Language, string> = {
  en: `Your data from Fairpenny

account.json   How you sign in, and what else the server keeps about you
personal/      Your profile, settings and own budget
groups/        A folder for each of your groups
households/    A folder for each of your households
left/          Your comments in groups that you have left

Each list is there twice. The CSV file opens in a spreadsheet, with names and decimal amounts. The file of the
same name under json/ is exact, with ids and amounts in minor units such as cents. "activities" is the history.
Entries that were deleted are included, with "deleted" set to true.

Receipts are listed in photos.csv with their address on the server. Open or save them in the app.
Your password, sign-in keys and other people's IBANs are not included.
`,
  de: `Deine Daten aus Fairpenny

account.json   Wie du dich anmeldest und was der Server sonst über dich speichert
personal/      Dein Profil, deine Einstellungen und dein eigenes Budget
groups/        Ein Ordner für jede deiner Gruppen
households/    Ein Ordner für jeden deiner Haushalte
left/          Deine Kommentare in Gruppen, die du verlassen hast

Jede Liste gibt es zweimal. Die CSV-Datei öffnet sich in einer Tabellenkalkulation, mit Namen und Dezimalbeträgen.
Die gleichnamige Datei unter json/ ist exakt, mit IDs und Beträgen in der kleinsten Einheit, etwa Cent.
„activities“ ist der Verlauf. Gelöschte Einträge sind enthalten, mit „deleted“ auf true.

Belege stehen mit ihrer Adresse auf dem Server in photos.csv. Öffne oder speichere sie in der App.
Dein Passwort, deine Anmeldeschlüssel und die IBANs anderer sind nicht enthalten.
`,
};
