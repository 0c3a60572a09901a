import add from 'ionicons/dist/svg/add.svg';
import alert from 'ionicons/dist/svg/alert-circle-outline.svg';
import undo from 'ionicons/dist/svg/arrow-undo-outline.svg';
import building from 'ionicons/dist/svg/business-outline.svg';
import close from 'ionicons/dist/svg/close.svg';
import desktop from 'ionicons/dist/svg/desktop-outline.svg';
import entrance from 'ionicons/dist/svg/enter-outline.svg';
import place from 'ionicons/dist/svg/location-outline.svg';
import minus from 'ionicons/dist/svg/remove.svg';
import search from 'ionicons/dist/svg/search.svg';
import remove from 'ionicons/dist/svg/trash-outline.svg';

const ICON_URLS = {
  add,
  alert,
  building,
  close,
  desktop,
  entrance,
  minus,
  place,
  remove,
  search,
  undo,
};

export type IconName = keyof typeof ICON_URLS;

export function Icon({ name }: { name: IconName }) {
  return <span className="icon" style={{ maskImage: `url("${ICON_URLS[name]}")` }} aria-hidden />;
}
