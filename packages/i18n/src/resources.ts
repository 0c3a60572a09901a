import type { Language } from '@virage/contracts';

import * as account from './messages/account/index.ts';
import * as chat from './messages/chat/index.ts';
import * as common from './messages/common/index.ts';
import * as editor from './messages/editor/index.ts';
import * as email from './messages/email/index.ts';
import * as guidance from './messages/guidance/index.ts';
import * as incidents from './messages/incidents/index.ts';
import * as map from './messages/map/index.ts';
import * as menu from './messages/menu/index.ts';
import * as moderation from './messages/moderation/index.ts';
import * as parking from './messages/parking/index.ts';
import * as place from './messages/place/index.ts';
import * as routePreview from './messages/route-preview/index.ts';
import * as search from './messages/search/index.ts';

function getTranslations<SelectedLanguage extends Language>(language: SelectedLanguage) {
  return {
    account: account[language],
    chat: chat[language],
    common: common[language],
    editor: editor[language],
    email: email[language],
    guidance: guidance[language],
    incidents: incidents[language],
    map: map[language],
    menu: menu[language],
    moderation: moderation[language],
    parking: parking[language],
    place: place[language],
    routePreview: routePreview[language],
    search: search[language],
  };
}

/** i18next resources. A key starts with its area, as in `t('search.placeholder')`. */
export const resources = {
  en: { translation: getTranslations('en') },
  ru: { translation: getTranslations('ru') },
  tr: { translation: getTranslations('tr') },
  fr: { translation: getTranslations('fr') },
};
