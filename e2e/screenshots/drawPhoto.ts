const LIGHTING = {
  day: { sky: '#4f9be0', horizon: '#fff6e5', wall: '#e2b987', glass: '#35506b', awning: '#b5352f' },
  night: {
    sky: '#050814',
    horizon: '#3b2a55',
    wall: '#5a4636',
    glass: '#ffc966',
    awning: '#17513f',
  },
};

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Returns a 4:3 SVG of a shop front. Like a photo, it has grain and detail up to its edges. */
export function drawPhoto(timeOfDay: keyof typeof LIGHTING): string {
  const { sky, horizon, wall, glass, awning } = LIGHTING[timeOfDay];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${sky}"/><stop offset="0.7" stop-color="${horizon}"/>
    </linearGradient>
    <filter id="grain"><feTurbulence baseFrequency="0.08" numOctaves="3"/></filter>
    <rect width="1200" height="900" fill="url(#sky)"/>
    <rect x="140" y="150" width="920" height="650" fill="${wall}"/>
    <rect x="110" y="125" width="980" height="36" fill="#8a7560"/>
    ${repeatShape(5, (index) => `<path d="M${205 + index * 170} 400v-130a55 55 0 0 1 110 0v130z" fill="${glass}" stroke="#f4ead9" stroke-width="12"/>`)}
    ${repeatShape(3, (index) => `<rect x="${195 + index * 280}" y="540" width="250" height="250" fill="${glass}" stroke="#2d2118" stroke-width="16"/>`)}
    ${repeatShape(12, (index) => `<path d="M${120 + index * 80} 460h80v80a40 30 0 0 1-80 0z" fill="${index % 2 ? '#f4ead9' : awning}"/>`)}
    <rect y="790" width="1200" height="110" fill="#77726c"/>
    ${repeatShape(2, (index) => `<path d="M${40 + index * 1120} 820v-300" stroke="#3d2c1e" stroke-width="26"/><circle cx="${40 + index * 1120}" cy="440" r="150" fill="#2f6234"/>`)}
    <rect width="1200" height="900" filter="url(#grain)" opacity="0.25"/>
  </svg>`;
}
