import { readPosition } from '../readPosition';

test.each([
  ['31.5204, 74.3587', 31.5204, 74.3587],
  [' (31.5204,74.3587)\n', 31.5204, 74.3587],
  ['−33,86° 151,2°', -33.86, 151.2],
  ['۳۱٫۵۲، ۷۴٫۳۵', 31.52, 74.35],
  ['33.86° S, 70.5° W', -33.86, -70.5],
  ['31°31\'13.4"N 74°21\'31.3"E', 31.52039, 74.35869],
  ['31°31′13.4″N 74°21′31.3″E', 31.52039, 74.35869],
  [
    'https://www.google.com/maps/place/Fort/@31.5,74.2,17z/data=!8m2!3d31.588!4d74.315',
    31.588,
    74.315,
  ],
  ['https://www.google.com/maps/@31.52,-74.35,15z', 31.52, -74.35],
  ['My location: https://maps.google.com/?q=31.52%2C74.35', 31.52, 74.35],
  ['https://www.google.com/maps/search/31.52,+74.35?entry=tts', 31.52, 74.35],
  ['https://maps.apple.com/?ll=31.52,74.35&q=Home', 31.52, 74.35],
  ['https://www.openstreetmap.org/?mlat=31.52&mlon=74.35#map=17/31.5/74.3', 31.52, 74.35],
  ['geo:0,0?q=31.52,74.35(Home)', 31.52, 74.35],
])('%j is read', (text, lat, lng) => {
  expect(readPosition(text).position).toEqual({
    lat: expect.closeTo(lat, 4),
    lng: expect.closeTo(lng, 4),
  });
});

test.each([
  ['https://maps.app.goo.gl/AbCd123', /holds no coordinates/],
  ['https://www.google.com/maps/dir/Home/Work/@31.52,74.35,12z', /holds no coordinates/],
  ['31,52', /two numbers/],
  ['31.52', /two numbers/],
  ['2 Canal Road', /two numbers/],
  ['0, 0', /not a real/],
  ['151.2, -33.86', /not a real/],
])('%j is refused with the reason', (text, problem) => {
  expect(readPosition(text)).toEqual({ problem: expect.stringMatching(problem) });
});
