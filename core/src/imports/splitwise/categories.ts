import type { GroupCategory } from '../../tables/expenses';
import { glossary, keyOf } from '../values/text';

// An export names categories in its user's language. One that is not listed here becomes `general`.
const CATEGORIES = glossary<GroupCategory | 'payment'>({
  payment: 'payment, Zahlung, pago, paiement, pagamento, betaling, betalning, płatność, pembayaran, 支払い',
  general: `general, uncategorized, other, life, childcare, education, taxes, insurance, Allgemein, generale,
    generali, geral, algemeen, allmänt, ogólne, umum, 一般`,
  groceries: `groceries, Lebensmittel, alimentos, comestibles, courses, épicerie, alimentari, spesa, mercearia,
    supermercado, boodschappen, livsmedel, matvaror, artykuły spożywcze, 食料品`,
  dining: `dining out, liquor, food and drink, restaurant, restaurants, Essen gehen, Alkohol, Essen und Trinken,
    restaurantes, licor, comidas y bebidas, alcool, ristorante, alcolici, jantar fora, bebidas, uit eten, drank,
    restaurang, restauracje, 外食`,
  transport: `transportation, bicycle, bus/train, car, gas/fuel, parking, plane, taxi, Transport, Verkehrsmittel,
    Fahrrad, Bus/Zug, Auto, Benzin/Treibstoff, Parken, Flugzeug, transporte, bicicleta, autobús/tren, coche,
    gasolina, estacionamiento, avión, vélo, voiture, essence, stationnement, trasporti, autobus/treno, carburante,
    parcheggio, aereo, carro, combustível, estacionamento, avião, vervoer, fiets, bus/trein, brandstof, parkeren,
    vliegtuig, bil, buss/tåg, parkering, flyg, samochód, paliwo, samolot`,
  lodging: 'hotel, hotell, albergo, ホテル',
  rent: `rent, mortgage, Miete, Hypothek, alquiler, hipoteca, loyer, affitto, mutuo, aluguel, renda, huur,
    hypotheek, hyra, czynsz, 家賃`,
  utilities: `utilities, electricity, heat/gas, trash, TV/phone/internet, water, Nebenkosten, Strom, Heizung/Gas,
    Müll, TV/Telefon/Internet, Wasser, servicios públicos, electricidad, calefacción, basura, TV/teléfono/internet,
    agua, électricité, chauffage/gaz, TV/téléphone/internet, eau, utenze, elettricità, acqua, eletricidade,
    TV/telefone/internet, elektriciteit, TV/telefoon/internet, vatten, prąd, woda`,
  household: `home, cleaning, furniture, household supplies, maintenance, pets, services, Zuhause, Reinigung, Möbel,
    Haushaltswaren, Haustiere, casa, hogar, limpieza, muebles, suministros del hogar, mantenimiento, mascotas,
    servicios, maison, ménage, meubles, entretien, animaux, pulizie, arredamento, limpeza, móveis, schoonmaak,
    meubels, huisdieren, möbler, meble`,
  entertainment: `entertainment, games, movies, music, sports, Unterhaltung, Spiele, Filme, Kino, Musik, Sport,
    entretenimiento, juegos, películas, música, deportes, divertissement, loisirs, jeux, cinéma, films, musique,
    intrattenimento, giochi, entretenimento, jogos, muziek, underhållning, rozrywka`,
  shopping: `clothing, electronics, Kleidung, Elektronik, ropa, electrónica, vêtements, électronique,
    abbigliamento, elettronica, vestuário, kleding, elektronica, kläder, odzież`,
  health: `medical expenses, medizinische Ausgaben, Arztkosten, gastos médicos, frais médicaux, spese mediche,
    despesas médicas, medische kosten`,
  gifts: 'gifts, Geschenke, regalos, cadeaux, regali, presentes, cadeaus, presenter, prezenty',
});

/** A label such as "Transportation - Other" goes by its first part. */
export const categoryNamed = (label: string): GroupCategory | 'payment' | undefined =>
  CATEGORIES.get(keyOf(label.split(' - ')[0] ?? ''));
