import type { DateOrder, Region } from '../../src/core/ports/region';

export interface FakeRegion extends Region {
  dateOrder: DateOrder;
  countryCode: string | null;
}

export function createFakeRegion(): FakeRegion {
  const fake: FakeRegion = {
    dateOrder: 'DMY',
    countryCode: 'GB',
    getDateOrder: () => fake.dateOrder,
    getCountryCode: () => fake.countryCode,
  };
  return fake;
}
