// Pictures of the sample venues, drawn in place of photographs.

const DECORS = [
  { wall: '#24483A', trim: '#C99A5B', sky: '#BFE4F2', floor: '#DCC7A1' },
  { wall: '#5A3E2B', trim: '#E9C46A', sky: '#FFE0B8', floor: '#C9B08A' },
  { wall: '#27365C', trim: '#F2A65A', sky: '#D9D6F5', floor: '#CFD3DC' },
  { wall: '#7A3B3B', trim: '#F4D9A6', sky: '#CDEFE6', floor: '#E2D2BD' },
] as const;
type Decor = (typeof DECORS)[number];

const course = ({ sky }: Decor, x: number, y: number, width: number) => `
  <svg x="${x}" y="${y}" width="${width}" height="${width * 0.56}" viewBox="0 0 100 56">
    <rect width="100" height="56" fill="${sky}"/><circle cx="82" cy="11" r="5" fill="#FFF3B8"/>
    <path d="M0 28 18 15 32 25 48 13 70 28 86 20 100 27V56H0Z" fill="#8FB7A4"/>
    <path d="M0 32Q50 22 100 32V56H0Z" fill="#3F9A5C"/><path d="M22 56Q40 36 47 29H59Q64 40 82 56Z" fill="#8CD48F"/>
    <g fill="#1F6B3F"><circle cx="11" cy="31" r="7"/><circle cx="21" cy="29" r="5"/><circle cx="89" cy="31" r="7"/></g>
    <path d="M53 32V20" stroke="#fff" stroke-width=".8"/><path d="M53.4 20 60 22.5 53.4 25Z" fill="#F26B21"/>
    <rect width="100" height="56" fill="none" stroke="#101814" stroke-width="3"/>
  </svg>`;

const room = ({ wall, trim, floor }: Decor) => `
  <rect width="800" height="450" fill="${wall}"/><rect y="310" width="800" height="140" fill="${floor}"/>
  <rect y="302" width="800" height="10" fill="${trim}"/>
  ${[130, 310, 490, 670].map((x) => `<ellipse cx="${x}" cy="14" rx="34" ry="7" fill="#FFF6D6"/>`).join('')}`;

const plant = (x: number) => `
  <g transform="translate(${x} 250)"><g fill="#4FA86B"><ellipse cy="10" rx="16" ry="52"/>
  <ellipse cx="-8" cy="30" rx="13" ry="42" transform="rotate(-26 0 70)"/><ellipse cx="8" cy="30" rx="13" ry="42" transform="rotate(26 0 70)"/></g>
  <path d="M-26 62H26L19 112H-19Z" fill="#F4EFE6"/></g>`;

const bay = (decor: Decor) => `${room(decor)}${course(decor, 170, 40, 460)}${plant(85)}${plant(715)}
  <path d="M230 322H570L660 450H140Z" fill="#2F8A4F"/><circle cx="410" cy="372" r="13" fill="#F26B21"/>
  <path d="M300 235 362 366" stroke="#20262B" stroke-width="6" stroke-linecap="round"/><rect x="348" y="358" width="40" height="26" rx="11" fill="#9A5B2E"/>`;

const hall = (decor: Decor) =>
  room(decor) +
  [30, 290, 550]
    .map(
      (x) => `${course(decor, x, 140, 220)}<circle cx="${x + 110}" cy="98" r="18" fill="${decor.trim}"/>
  <path d="M${x + 20} 320h180l20 80H${x}Z" fill="#2F8A4F"/><circle cx="${x + 110}" cy="362" r="8" fill="#F26B21"/>`,
    )
    .join('');

const lounge = (decor: Decor) => `${room(decor)}${course(decor, 290, 62, 220)}${plant(110)}${plant(690)}
  <rect x="220" y="232" width="360" height="84" rx="24" fill="${decor.trim}"/><rect x="196" y="284" width="408" height="62" rx="22" fill="#F4EFE6"/>
  <path d="M340 392v40M460 392v40" stroke="#5B4028" stroke-width="9"/><ellipse cx="400" cy="386" rx="112" ry="19" fill="#8B6239"/>
  <g fill="#fff"><rect x="360" y="360" width="22" height="24" rx="5"/><rect x="418" y="362" width="22" height="24" rx="5"/></g>`;

export function drawVenuePhoto(venueIndex: number, sceneIndex: number) {
  const scene = [bay, hall, lounge][sceneIndex] ?? bay;
  const decor = DECORS[venueIndex % DECORS.length] ?? DECORS[0];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="450" viewBox="0 0 800 450">${scene(decor)}</svg>`;
}
