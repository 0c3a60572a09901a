/** Words that mean the same, across abbreviations and languages. A word may be in several classes. */
export const STREET_TYPE_WORDS = {
  street:
    'улица ул вулиця вул вуліца көшесі көше көш ulica vulica rue r sokak sokağı sok sk street str st',
  avenue:
    'проспект просп прт пркт пр праспект прасп даңғылы даңғыл даң prospect avenue ave av cadde caddesi cad cd',
  boulevard: 'бульвар бульв бул бр boulevard boul blvd bvd bld bd bulvar bulvarı blv',
  lane: 'переулок пер провулок пров завулак зав lane ln',
  drive: 'проезд прд пр проїзд праезд',
  square: 'площадь пл площа плошча алаңы place square sq meydan meydanı',
  embankment: 'набережная наб набережна набярэжная quai embankment',
  highway: 'шоссе ш шосе шаша route rte road rd highway hwy yolu',
  alley: 'аллея ал алея allée all alley',
  deadend: 'тупик туп тұйығы impasse imp çıkmaz çıkmazı çk',
  path: 'chemin chem ch',
  passage: 'passage pass',
  district: 'микрорайон мкрн мкр мікрорайон ықшамауданы mahalle mahallesi mah mh',
};

export const TITLE_WORDS = {
  saint: 'saint sainte ste st',
  doctor: 'docteur doktor доктора dr',
  general: 'général gal',
  marshal: 'maréchal mal',
  president: 'président pdt',
  commander: 'commandant cdt',
  suburb: 'faubourg fbg fg',
};

/** Dictation spells out the ordinal in a name such as "2-я Тверская-Ямская". Index 0 is "first". */
export const ORDINAL_WORDS =
  'пер[вш] (?:втор|друг) треть? четв[её]рт пят ш[ео]ст седьм восьм девят десят'
    .split(' ')
    .map((stem) => new RegExp(`^${stem}(?:[ыио]й|а?я|а)$`));

/** Articles and other words that people add to a name or leave out of it. */
export const STOP_WORDS = new Set(
  'de du des la le les l d et au aux à en cedex the of and in or ou ve veya и или в на им имени ім імені г город місто пос посёлок поселок село дер деревня'.split(
    ' ',
  ),
);

/** An airport or a station is named exactly without these words. */
export const FACILITY_WORDS =
  'аэропорт аеропорт аэрапорт әуежайы международный міжнародний airport aéroport international havalimanı havaalanı uluslararası станция станція вокзал метро station gare garı istasyonu';
