import { captureContentError } from './support/captureContentError';
import { formatSvg } from './support/contentFixture';
import { createTemporaryDirectory } from './support/temporaryFiles';
import { createFigureLinker } from '../../scripts/figures/createFigureLinker';
import { drawStack } from '../../scripts/figures/drawStack';
import { rasterizeDrawing } from '../../scripts/figures/rasterizeDrawing';

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const WHITE = [255, 255, 255];

/** Links the figure `sign`, which is 100 wide and 50 high. */
function linkSign(markup, fileOverrides = {}) {
  const figuresDirectory = createTemporaryDirectory({
    'palette.yaml': 'red: "#FF0000"\nblue: "#0000FF"',
    'stacks.yaml': '{}',
    'parts/shapes/box.svg': formatSvg('<rect width="10" height="20" fill="currentColor"/>', 10, 20),
    'drawings/danger/sign.svg': formatSvg(markup, 100, 50),
    ...fileOverrides,
  });
  return createFigureLinker(figuresDirectory)('sign');
}

/** Returns the colours at the centres of the left half and of the right half. */
async function sampleHalves(drawing) {
  const image = await rasterizeDrawing(drawing, 100);
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return [25, 75].map((x) => {
    const offset = 3 * (Math.floor(info.height / 2) * info.width + x);
    return [...data.subarray(offset, offset + 3)];
  });
}

describe('linking', () => {
  test('renders a part at the position, size and palette colour of its reference', async () => {
    const drawing = linkSign('<use href="#shapes/box" x="50" width="50" color="var(--red)"/>');
    expect(await sampleHalves(drawing)).toEqual([WHITE, RED]);
  });

  test('resolves a <use> element with a closing tag', async () => {
    const drawing = linkSign('<use href="#shapes/box" width="50" color="var(--red)"></use>');
    expect(await sampleHalves(drawing)).toEqual([RED, WHITE]);
  });

  test('resolves the references of a referenced figure', async () => {
    const drawing = linkSign('<use href="#inner"/>', {
      'drawings/panels/inner.svg': formatSvg(
        '<use href="#shapes/box" width="50" color="var(--blue)"/>',
        50,
        50,
      ),
    });
    expect(await sampleHalves(drawing)).toEqual([BLUE, WHITE]);
  });

  test('scopes an element id to its drawing', async () => {
    const drawSquare = (color) =>
      `<defs><rect id="square" width="50" height="50" fill="var(--${color})"/></defs><use href="#square"/>`;
    const drawing = linkSign(`${drawSquare('red')}<use href="#shapes/blue" x="50"/>`, {
      'parts/shapes/blue.svg': formatSvg(drawSquare('blue'), 50, 50),
    });
    expect(await sampleHalves(drawing)).toEqual([RED, BLUE]);
  });

  test('embeds a repeated part once', () => {
    const { markup } = linkSign('<use href="#shapes/box"/><use href="#shapes/box" x="20"/>');
    expect(markup.match(/<symbol/g)).toHaveLength(1);
  });

  test.each([
    ['x="0"', 'width="10" height="20"'],
    ['width="30"', 'height="60"'],
    ['height="30"', 'width="15"'],
  ])('completes %s with %s', (attributes, expectedAttributes) => {
    const { markup } = linkSign(`<use href="#shapes/box" ${attributes}/>`);
    expect(markup).toContain(`${attributes} ${expectedAttributes}/>`);
  });
});

describe('input faults', () => {
  test.each([
    ['an unknown part', '<use href="#shapes/star"/>', 'No drawing has the id "shapes/star".'],
    ['an unknown colour', '<rect fill="var(--pink)"/>', 'Colour "pink" is not in palette.yaml.'],
    ['a reference cycle', '<use href="#sign"/>', 'Drawing "sign" references itself.'],
    ['a reference without href', '<use x="1"/>', 'Drawing "sign" has a <use> element without href="#id".'],
  ])('rejects %s, naming the figure', async (_title, markup, expectedMessage) => {
    expect(await captureContentError(() => linkSign(markup))).toBe(`Figure "sign": ${expectedMessage}`);
  });

  test.each([
    ['a root element without viewBox', { 'drawings/danger/sign.svg': '<svg></svg>' }, 'sign.svg: the root'],
    ['an id of two files', { 'drawings/panels/sign.svg': formatSvg('') }, 'Drawing "sign" is defined in'],
    ['an id of a file and a stack', { 'stacks.yaml': 'sign: { items: [a, b] }' }, 'stacks.yaml and in'],
    ['a stack of one item', { 'stacks.yaml': 'post: { items: [sign] }' }, 'stacks.yaml: post.items'],
  ])('rejects %s', async (_title, files, expectedMessage) => {
    expect(await captureContentError(() => linkSign('', files))).toContain(expectedMessage);
  });
});

describe('stacks', () => {
  const sizesById = { disc: { width: 600, height: 600 }, panel: { width: 400, height: 250 } };
  const drawItems = (lettered) => drawStack({ items: ['disc', 'panel'], lettered }, (id) => sizesById[id]);

  test('centres the items from top to bottom', () => {
    expect(drawItems(false)).toEqual({
      width: 600,
      height: 866,
      markup: '<use href="#disc" x="0" y="0"/><use href="#panel" x="100" y="616"/>',
    });
  });

  test('draws a letter beside the middle of each lettered item', () => {
    const { width, markup } = drawItems(true);
    expect(markup).toContain('<use href="#letters/a" x="650" y="225" width="150"/>');
    expect(markup).toContain('<use href="#letters/b" x="650" y="714" width="150"/>');
    expect(width).toBe(800);
  });

  test('links a figure that stacks.yaml defines', () => {
    const drawing = linkSign('', {
      'drawings/danger/sign.svg': null,
      'stacks.yaml': 'sign: { items: [shapes/box, shapes/box] }',
    });
    expect(drawing).toEqual({
      width: 10,
      height: 56,
      markup: expect.stringContaining('<symbol id="shapes/box"'),
    });
  });
});
