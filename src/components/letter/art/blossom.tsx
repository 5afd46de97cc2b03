import {
  Dots,
  type Leaf,
  Leaves,
  type Ornament,
  scatter,
  type Spot,
  steps,
  Stroke,
} from './shapes';

const BARK = '#6E4C48';
const PINK = '#EFAFBA';
const PALE = '#F7CCD2';

const flowers: Spot[] = [
  [326, 24, 15],
  [286, 52, 13],
  [262, 22, 14],
  [216, 36, 11],
  [344, 54, 10],
  [186, 22, 9],
];

function petals(scale: number): Leaf[] {
  return flowers.flatMap(([x, y, size]) =>
    steps(5).map((petal): Leaf => [x, y, size * scale, x + petal * 72]),
  );
}

export const head: Ornament = {
  height: 74,
  drawing: (
    <>
      <Stroke color={BARK} width={3} d="M362 12Q320 34 270 28" />
      <Stroke
        color={BARK}
        width={1.5}
        d="M270 28q-40-2-54 6t-52 6M312 28q-10 20-52 32M236 29q-24-12-50-7M344 22q4 16 0 32"
      />
      <Leaves
        color="#A9B98E"
        at={[
          [300, 29, 16, 250],
          [242, 29, 15, 115],
          [304, 39, 15, 60],
        ]}
      />
      <Leaves color={PALE} fullness={0.52} at={petals(1)} />
      <Leaves color={PINK} fullness={0.4} at={petals(0.58)} />
      <Dots color="#B9566E" at={flowers.map(([x, y, size]): Spot => [x, y, size / 7])} />
      <Leaves
        color={PINK}
        fullness={0.45}
        at={[
          [165, 40, 9, 185],
          [261, 60, 9, 160],
          [120, 46, 8, 140],
          [74, 30, 7, 110],
        ]}
      />
    </>
  ),
};

function fallen(place: number): Leaf {
  const [x, y] = scatter(place);
  return [14 + x ** 1.6 * 320, 14 + y * 32, 8 + (place % 3) * 2, place * 67];
}

export const foot: Ornament = {
  height: 58,
  drawing: (
    <>
      <Leaves color={PALE} fullness={0.48} at={steps(11).map(fallen)} />
      <Leaves color={PINK} fullness={0.48} at={steps(6).map((place) => fallen(place + 11))} />
    </>
  ),
};
