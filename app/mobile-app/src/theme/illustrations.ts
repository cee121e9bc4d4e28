import antenna from '../../assets/artwork/illustrations/antenna.webp';
import barrier from '../../assets/artwork/illustrations/barrier.webp';
import calendar from '../../assets/artwork/illustrations/calendar.webp';
import cityscape from '../../assets/artwork/illustrations/cityscape.webp';
import compass from '../../assets/artwork/illustrations/compass.webp';
import gem from '../../assets/artwork/illustrations/gem.webp';
import heart from '../../assets/artwork/illustrations/heart.webp';
import lock from '../../assets/artwork/illustrations/lock.webp';
import magnifier from '../../assets/artwork/illustrations/magnifier.webp';
import map from '../../assets/artwork/illustrations/map.webp';
import pin from '../../assets/artwork/illustrations/pin.webp';
import shoe from '../../assets/artwork/illustrations/shoe.webp';
import ticket from '../../assets/artwork/illustrations/ticket.webp';
import wave from '../../assets/artwork/illustrations/wave.webp';

/** Pictures for empty states and headers. */
export const illustrations = {
  antenna,
  barrier,
  calendar,
  cityscape,
  compass,
  gem,
  heart,
  lock,
  magnifier,
  map,
  pin,
  shoe,
  ticket,
  wave,
} as const;
