import { parsePosition } from './parse-position';

test.each(['48.39, -4.486', ' 48.39 -4.486 ', '48,39, -4,486', '48,39;-4,486'])(
  'parsePosition reads %j',
  (text) => {
    expect(parsePosition(text)).toEqual({ lat: 48.39, lng: -4.486 });
  },
);

test.each(['', '48.39', '48,39', 'Brest', '48.39, -4.486, 1.2'])(
  'parsePosition refuses %j',
  (text) => {
    expect(parsePosition(text)).toBeNull();
  },
);
