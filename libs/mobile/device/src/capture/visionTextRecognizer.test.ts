import { createVisionTextRecognizer } from './visionTextRecognizer';

it('converts a bottom-left fractional box to top-left pixels', async () => {
  const line = { text: 'TOTAL', x: 0.1, y: 0.7, width: 0.5, height: 0.05 };
  const recognizer = createVisionTextRecognizer({
    recognizeText: async () => ({ imageWidth: 1000, imageHeight: 2000, lines: [line] }),
  });

  const { lines } = await recognizer.recognizeText('/page.jpg');

  expect(lines).toEqual([
    { text: 'TOTAL', frame: { left: 100, top: 500, width: 500, height: 100 } },
  ]);
});
