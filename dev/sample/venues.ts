// Invented venues, placed in real districts.
import type { Grade, Venue } from '@domain/records/venue';
import regions from '../../assets/data/regions.json';
import { urls } from '../stack/environment';
import type { Stage } from './stage';

const PLACES = [
  '솔밭 대구 수성구',
  '느티나무 대구 동구',
  '해오름 대구 남구',
  '달구벌 대구 중구',
  '은행나무 대구 달서구',
  '강변 서울 광진구',
  '푸른언덕 서울 노원구',
  '한마음 서울 강서구',
  '소나무 서울 송파구',
  '꽃마루 서울 은평구',
  '갈매기 부산 해운대구',
  '동백 부산 사하구',
  '노을 인천 연수구',
  '빛고을 광주 북구',
  '한밭 대전 서구',
  '대숲 울산 남구',
  '호숫가 경기 고양시',
  '들꽃 경기 수원시',
  '두물 경기 양평군',
  '봄내 강원 춘천시',
  '솔향 강원 강릉시',
  '맑은내 충북 청주시',
  '버들 충남 천안시',
  '온고을 전북 전주시',
  '갈대밭 전남 순천시',
  '달빛 경북 경주시',
  '해맞이 경북 포항시',
  '섬마을 경북 울릉군',
  '벚꽃 경남 창원시',
  '돌담 제주 제주시',
];

const KINDS: (Partial<Venue> & { grades: Grade[] })[] = [
  { grades: ['standard', 'standard', 'standard', 'premium', 'room', 'VIP'] },
  {
    grades: ['standard', 'standard', 'standard', 'standard'],
    pricePerGame: { standard: 4500 },
    openTime: '08:00',
    closeTime: '20:00',
    daysOff: [1],
    minutesPerGame: 20,
  },
  {
    grades: ['standard', 'standard', 'standard', 'standard', 'premium', 'premium'],
    pricePerGame: { standard: 6000, premium: 8000 },
    openTime: '11:00',
    closeTime: '02:00',
  },
  {
    grades: ['standard', 'standard', 'room'],
    pricePerGame: { standard: 5500, room: 10000 },
    openTime: '05:00',
    closeTime: '05:00',
  },
];

export const addSampleVenues = (stage: Stage) =>
  Promise.all(
    PLACES.map((place, index) => {
      const [name, provinceName, districtName] = place.split(' ');
      const province = regions.find((region) => region.name === provinceName);
      const district = province?.districts.find((candidate) => candidate.name === districtName);
      if (!province || !district) throw new Error(`No such district: ${place}`);
      return stage.addVenue({
        ...KINDS[index % KINDS.length],
        id: `sample-venue-${index + 1}`,
        name: `${name} ${index % 3 === 1 ? '스크린' : '파크골프'}`,
        address: `${province.aliases[0]} ${district.name} 견본로 ${index + 12}, 2층`,
        lat: district.lat + 0.005,
        lon: district.lon - 0.006,
        phone: `070-0000-00${index + 12}`,
        photos:
          index % 5 === 2 ? [] : [0, 1, 2].map((scene) => `${urls.standIns}/photos/${index}/${scene}.svg`),
      });
    }),
  );
