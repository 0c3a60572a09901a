import LinkifyIt from 'linkify-it';

/** The full list of top-level domains holds ordinary words and city names, as in "г.Москва". */
const ADDITIONAL_DOMAINS =
  'укр бел қаз рус онлайн сайт app bet blog casino click cloud club dev fun games icu link live money moscow news onion online page site space store tech top vip website win xyz';

/** Domains that are also words or address abbreviations in English, French or Turkish. */
const WORD_DOMAIN =
  /^(al|am|an|as|at|au|az|bd|be|ca|cd|de|do|es|et|il|in|is|it|je|km|la|li|ma|me|mh|my|ne|ni|no|pl|sa|se|si|sk|so|st|to|top|us|va|ve|vu)$/i;
const ADDRESS_WORD =
  /^(([a-z]-?)?\d+|aire|all|apt|av|ave|bd|bld|blv|blvd|boul|bul|bulv|cad|cd|ch|chem|dir|gal|gen|imp|km|mah|mh|pl|pont|porte|pte|quai|rd|rte|rue|sk|sok|sq|st|ste|tem)$/i;
const CAPITALIZED_WORD = /^[A-Z][a-z]+$/;
/** Far more often the first word of a clause than a domain. */
const CLAUSE_OPENER = /^(et|il|je|la|ne|no|se|ve)$/i;

/** Links on any domain, which their form gives away. */
const EXPLICIT_LINK = /[a-z]:\/\/\S|\bwww\.\S+\.\S/i;
/** In lower case only, since "dir.Paris/Lyon" is a road sign. */
const LINK_WITH_PATH = /\w\.[a-z]{3,}\/\w{2}/;

let linkify: LinkifyIt | undefined;

/** True for text such as "av.de", "Cad.No" and "bouchon.Il", where only a space is missing. */
function isProse(candidate: string, followingText: string): boolean {
  const labels = candidate.split('.');
  const [name = '', domain = ''] = labels.slice(-2);
  return (
    !/[/@]/.test(candidate) &&
    WORD_DOMAIN.test(domain) &&
    (ADDRESS_WORD.test(name) ||
      CAPITALIZED_WORD.test(domain) ||
      (CLAUSE_OPENER.test(domain) && /^ \p{L}/u.test(followingText)))
  );
}

/** Finds web and email addresses, also when disguised with invisible or full-width characters. */
export function containsLink(text: string): boolean {
  const plainText = text
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/。/g, '.');
  if (EXPLICIT_LINK.test(plainText) || LINK_WITH_PATH.test(plainText)) return true;
  if (!/\S\.\S/.test(plainText)) return false;
  // Its patterns take milliseconds to compile, which the app's start-up should not pay.
  linkify ??= new LinkifyIt({ fuzzyLink: true, fuzzyIP: true }).tlds(
    ADDITIONAL_DOMAINS.split(' '),
    true,
  );
  // linkify-it skips a link that touches a colon, an underscore, an ellipsis or a symbol.
  const separatedText = plainText.replace(/[:_\p{S}]|\.{2,}|(^|\s)[-./@]+/gu, ' ');
  return (
    linkify
      .match(separatedText)
      ?.some(({ raw, lastIndex }) => !isProse(raw, separatedText.slice(lastIndex))) ?? false
  );
}
