import { fitRegion } from './fitRegion';

const IMAGE_SIZE = { width: 1000, height: 2000 };
const VIEWPORT = { width: 320, height: 160 };

it('zooms in on a line and centres it', () => {
  const imageFrame = fitRegion(
    IMAGE_SIZE,
    [{ left: 450, top: 990, width: 100, height: 20 }],
    VIEWPORT,
  );

  expect(imageFrame).toEqual({ left: -840, top: -1920, width: 2000, height: 4000 });
});

it('keeps the viewport covered for a line in a corner', () => {
  const imageFrame = fitRegion(IMAGE_SIZE, [{ left: 0, top: 0, width: 100, height: 20 }], VIEWPORT);

  expect(imageFrame).toMatchObject({ left: 0, top: 0 });
});
