import antenna from '../../assets/artwork/illustrations/antenna.webp';
import barrier from '../../assets/artwork/illustrations/barrier.webp';
import calendar from '../../assets/artwork/illustrations/calendar.webp';
import cityscape from '../../assets/artwork/illustrations/cityscape.webp';
import compass from '../../assets/artwork/illustrations/compass.webp';
import envelope from '../../assets/artwork/illustrations/envelope.webp';
import gem from '../../assets/artwork/illustrations/gem.webp';
import heart from '../../assets/artwork/illustrations/heart.webp';
import lightBulb from '../../assets/artwork/illustrations/light-bulb.webp';
import lock from '../../assets/artwork/illustrations/lock.webp';
import magnifier from '../../assets/artwork/illustrations/magnifier.webp';
import map from '../../assets/artwork/illustrations/map.webp';
import moon from '../../assets/artwork/illustrations/moon.webp';
import partyPopper from '../../assets/artwork/illustrations/party-popper.webp';
import pin from '../../assets/artwork/illustrations/pin.webp';
import shoe from '../../assets/artwork/illustrations/shoe.webp';
import ticket from '../../assets/artwork/illustrations/ticket.webp';
import trophy from '../../assets/artwork/illustrations/trophy.webp';
import wastebasket from '../../assets/artwork/illustrations/wastebasket.webp';
import wave from '../../assets/artwork/illustrations/wave.webp';

/** Pictures for empty states and headers. */
export const illustrations = {
  antenna,
  barrier,
  calendar,
  cityscape,
  compass,
  envelope,
  gem,
  heart,
  lightBulb,
  lock,
  magnifier,
  map,
  moon,
  partyPopper,
  pin,
  shoe,
  ticket,
  trophy,
  wastebasket,
  wave,
} as const;
