import { createFigureLinker } from '../../scripts/figures/createFigureLinker';
import { buildIntersections } from '../../scripts/figures/intersection/buildIntersections';
import { rasterizeDrawing } from '../../scripts/figures/rasterizeDrawing';
import { readFigureCatalog } from '../../scripts/figures/readFigureCatalog';
import { FIGURES_DIRECTORY } from '../../scripts/paths';

const { intersections, images } = buildIntersections(FIGURES_DIRECTORY);
const assetNames = images.map(({ assetName }) => assetName);
const figureIds = intersections.map(({ figureId }) => figureId);

function rasterizeImage({ assetName }) {
  const { drawing, longSide } = images.find((image) => image.assetName === assetName);
  return rasterizeDrawing(drawing, longSide);
}

test('returns each referenced image exactly once', () => {
  const referencedNames = intersections
    .flatMap(({ background, vehicles }) => [
      background,
      ...vehicles.flatMap(({ parts, annotation }) => parts.concat(annotation ?? [])),
    ])
    .map(({ assetName }) => assetName);
  expect(assetNames.toSorted()).toEqual([...new Set(referencedNames)].sort());
});

test('shares identical images', () => {
  expect(new Set(images.map(({ drawing }) => drawing.markup)).size).toBe(images.length);
});

test('asset names are valid Android resource names without their hyphen', () => {
  expect(assetNames.filter((assetName) => !/^intersection-[a-z0-9]+\.png$/.test(assetName))).toEqual([]);
});

test('a background has the size of its still figure', () => {
  const linkFigure = createFigureLinker(FIGURES_DIRECTORY);
  expect(intersections.map(({ background }) => background.width)).toEqual(
    figureIds.map((figureId) => linkFigure(figureId).width),
  );
});

test('a background is opaque', async () => {
  const image = await rasterizeImage(intersections[0].background);
  expect((await image.stats()).isOpaque).toBe(true);
});

test('a vehicle image is transparent and has no margin', async () => {
  const [part] = intersections[0].vehicles[0].parts;
  const image = await rasterizeImage(part);
  expect(await image.metadata()).toMatchObject({ width: 3 * part.width, height: 3 * part.height });
  expect((await image.stats()).isOpaque).toBe(false);
});

test('orders straight routes before signs, and signs before a stop at the centre', () => {
  const expectedIds = ['crossroads-b-d-l-r', 'crossroads-give-way-a-e-r-s', 'crossroads-b-d-n-r'];
  expect(figureIds.filter((figureId) => expectedIds.includes(figureId))).toEqual(expectedIds);
});

test('a name lists the letters alphabetically, not in their order of passage', () => {
  const namesById = new Map(readFigureCatalog(FIGURES_DIRECTORY).map(({ id, name }) => [id, name]));
  for (const { figureId, vehicles } of intersections) {
    expect(namesById.get(figureId)).toContain(
      `: ${vehicles
        .map(({ letter }) => letter)
        .sort()
        .join(', ')}`,
    );
  }
});
