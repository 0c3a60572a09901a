import type { PoiAttributeId } from '../poi-attributes.ts';
import { splitWords, type Word } from './words.ts';

/** A shorter start of a keyword is more often the start of a name. */
const MIN_KEYWORD_PREFIX_LENGTH = 5;

/**
 * What drivers type for a category, a type of place or a cuisine, by its id. Of two types in one
 * query, the earlier one here is the place to find, and the later one a landmark: "gare parking".
 */
const TYPE_KEYWORDS = {
  fuel: 'fuel, gas, gas station, petrol, petrol station, diesel, заправка, заправки, автозаправка, азс, бензин, топливо, пальне, жанармай, essence, station, station-service, station essence, carburant, gazole, benzinlik, benzinci, benzin istasyonu, akaryakıt, akaryakıt istasyonu, yakıt',
  lpg: 'lpg, autogas, агзс, газовая заправка, газова заправка, автогаз, пропан, gpl, otogaz',
  charging_station:
    'charging station, charger, ev charging, зарядка, зарядная станция, электрозаправка, borne de recharge, borne électrique, recharge, şarj, şarj istasyonu',
  pharmacy:
    'pharmacy, drugstore, chemist, аптека, аптеки, дәріхана, pharmacie, pharmacie de garde, eczane, eczaneler, nöbetçi eczane',
  parking:
    'parking, car park, парковка, парковки, паркинг, стоянка, автостоянка, паркування, паркоўка, автотұрақ, stationnement, garer, припарковаться, otopark, otoparkı, park yeri',
  rest_area: 'rest area, площадка отдыха, aire de repos, dinlenme tesisi',
  hotel:
    'hotel, motel, гостиница, гостиницы, отель, отели, готель, гатэль, гасцініца, қонақ үй, қонақүй, hébergement, oteller, konaklama',
  camp_site: 'camping, campsite, кемпинг, kamp alanı',
  food: 'food, food and drink, еда, поесть, їжа, ежа, тамақ, manger, restaurants, restauration, nourriture, yemek, yeme içme',
  restaurant: 'restaurant, resto, ресторан, рестораны, рэстаран, мейрамхана, lokanta',
  cafe: 'cafe, coffee, coffee shop, кафе, кофе, кофейня, кав’ярня, кавярня, дәмхана, kahve',
  fast_food: 'fast food, fastfood, фастфуд, столовая, їдальня, restauration rapide',
  'cuisine:pizza': 'pizza, pizzeria, пицца, пиццерия, піца',
  'cuisine:sushi': 'sushi, suşi',
  'cuisine:burger': 'burger, hamburger, бургерная',
  'cuisine:kebab': 'kebab, kebap, döner, шаурма, шаверма',
  'cuisine:italian':
    'italian restaurant, restaurant italien, итальянский ресторан, italyan restoranı',
  'cuisine:chinese':
    'chinese restaurant, restaurant chinois, resto chinois, китайский ресторан, çin restoranı',
  'cuisine:japanese':
    'japanese restaurant, restaurant japonais, resto japonais, японский ресторан, japon restoranı',
  'cuisine:georgian': 'georgian restaurant, грузинский ресторан, грузинський ресторан, хинкальная',
  bar: 'bar, pub, паб',
  car_service:
    'car service, car repair, auto repair, mechanic, garage, garagiste, service auto, entretien auto, réparation auto, автосервис, авторемонт, сто, oto servis, oto servisi, oto tamir, tamirci',
  car_parts: 'car parts, автозапчасти, запчасти, автозапчастини, pièces auto, yedek parça',
  tyres: 'tyres, tires, шиномонтаж, шины, pneu, lastik, oto lastik, lastikçi',
  car_wash: 'car wash, автомойка, мойка, автомийка, lavage, lavage auto, oto yıkama',
  supermarket:
    'supermarket, grocery, groceries, продукты, продуктовый, азық-түлік, supermarché, épicerie, market, bakkal',
  bank_branch: 'bank, banque, banka',
  atm: 'atm, банкомат, distributeur, bankamatik',
  hospital: 'hospital, больница, лікарня, бальніца, аурухана, hôpital, urgences, hastane',
  clinic: 'clinic, поликлиника, клиника, врач, емхана, clinique, médecin, klinik',
  dentist: 'dentist, стоматология, стоматолог, dentiste, dişçi, diş hekimi',
  veterinary: 'vet, ветклиника, ветеринар, ветклініка, vétérinaire, veteriner',
  school: 'school, школа, мектеп, école, okul',
  university: 'university, университет, université',
  police: 'police, полиция, милиция, gendarmerie, commissariat, polis, karakol',
  town_hall: 'town hall, city hall, мэрия, mairie, hôtel de ville, belediye',
  post_office: 'post office, почта, пошта, poste, bureau de poste, postane',
  toilets: 'toilet, restroom, wc, туалет, дәретхана, toilettes, tuvalet',
  bakery: 'bakery, пекарня, булочная, boulangerie, fırın',
  mall: 'mall, shopping centre, shopping center, торговый центр, тц, трц, centre commercial, avm',
  shop: 'shop, store, магазин, крама, дүкен, magasin, mağaza',
  park: 'park, parc, саябақ',
  museum: 'museum, музей, мұражай, musée, müze',
  cinema: 'cinema, кино, кинотеатр, sinema',
  theatre: 'theatre, theater, театр, tiyatro',
  airport: 'airport, аэропорт, аэрапорт, әуежай, aéroport, havalimanı, havaalanı',
  station: 'station, станция, istasyon',
  surface_station: 'train station, railway station, вокзал, жд вокзал, gare, gare sncf, gar',
  subway: 'subway, метро, станция метро',
};

/** These narrow the other words of a query, and are no keywords by themselves: "Free" is a shop. */
const QUALIFIER_KEYWORDS = {
  free: 'free, бесплатная, бесплатный, бесплатные, бесплатно, безкоштовна, безкоштовний, тегін, gratuit, gratuite, ücretsiz, bedava',
  paid: 'paid, платная, платный, платные, платна, payant, ücretli',
  underground: 'underground, подземная, подземный, підземна, підземний, souterrain, yeraltı',
  covered:
    'covered, multi-storey, крытая, крытый, многоуровневая, многоуровневый, couvert, kapalı, katlı',
  park_and_ride: 'park and ride, перехватывающая, перехоплююча, relais, park et devam et',
  always_open:
    '24/7, 24h, 24 hours, круглосуточно, круглосуточная, круглосуточный, круглосуточное, 24 часа, цілодобово, цілодобова, цілодобовий, 24h/24, 24/24, 7/24, 24 saat',
  self_service: 'self service, самообслуживания, самообслуговування, libre-service, self servis',
} satisfies Partial<Record<PoiAttributeId, string>>;

export function isQualifier(typeId: string): boolean {
  return typeId in QUALIFIER_KEYWORDS;
}

/** Orders `typeIds` from the likeliest place to find to the likeliest landmark, without qualifiers. */
export function rankTypeIds(typeIds: string[]): string[] {
  return Object.keys(TYPE_KEYWORDS).filter((typeId) => typeIds.includes(typeId));
}

const PHRASES = Object.entries({ ...TYPE_KEYWORDS, ...QUALIFIER_KEYWORDS })
  .flatMap(([typeId, keywords]) =>
    keywords.split(', ').map((keyword) => ({
      typeId,
      keys: splitWords(keyword)
        .filter(({ role }) => role !== 'stop')
        .map(({ key }) => key),
    })),
  )
  .sort((first, second) => second.keys.length - first.keys.length);

export const KEYWORD_KEYS = new Set(PHRASES.flatMap(({ keys }) => keys));
const SINGLE_WORD_KEYS = new Set(PHRASES.flatMap(({ keys }) => (keys.length === 1 ? keys : [])));

/**
 * Returns, for each word, the ids of the types that it names, alone or with its neighbours.
 * `correctionKeys` holds other readings of each word.
 */
export function findKeywordTypeIds(words: Word[], correctionKeys: string[][]): string[][] {
  const typeIds = words.map((): string[] => []);
  const phraseLengths: number[] = [];
  const matchesKey = (index: number, key: string, phraseLength: number) => {
    const word = words[index];
    if (!word) return false;
    const isIncomplete =
      index === words.length - 1 &&
      word.key.length >= MIN_KEYWORD_PREFIX_LENGTH &&
      // The keyword "station" is not the start of "stationnement".
      (phraseLength > 1 || !SINGLE_WORD_KEYS.has(word.key));
    return (
      (isIncomplete ? key.startsWith(word.key) : key === word.key) ||
      word.key === `${key}s` ||
      correctionKeys[index]?.includes(key)
    );
  };
  for (const { typeId, keys } of PHRASES) {
    for (const startIndex of words.keys()) {
      if (!keys.every((key, offset) => matchesKey(startIndex + offset, key, keys.length))) continue;
      for (let index = startIndex; index < startIndex + keys.length; index++) {
        // The longest phrase wins: "hôtel de ville" is no hotel.
        if ((phraseLengths[index] ??= keys.length) === keys.length) typeIds[index]!.push(typeId);
      }
    }
  }
  const hasOnlyQualifiers = typeIds.every((ids) => ids.length > 0 && ids.every(isQualifier));
  return hasOnlyQualifiers ? words.map(() => []) : typeIds;
}
